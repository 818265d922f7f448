from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.db import migrations, models

from denlight.packs.migrations._den_names import DenConverter


def convert_den_names(apps: Any, schema_editor: Any) -> None:
    for pack in apps.get_model("packs", "Pack").objects.all():
        converter = DenConverter(apps, pack)
        for model_name in ("Event", "CalendarSource"):
            records = apps.get_model("events", model_name).objects.filter(pack=pack)
            for names in records.exclude(dens=[]).values_list("dens", flat=True).distinct():
                records.filter(dens=names).update(den_ids=converter.convert_names(names))
    # PostgreSQL rejects ALTER TABLE while a deferred constraint check is pending.
    schema_editor.connection.check_constraints()


class Migration(migrations.Migration):
    dependencies = [
        ("events", "0003_tour_plan_overrides"),
        ("meetings", "0004_start_constraints"),
        ("packs", "0004_household_dens"),
    ]

    operations = [
        migrations.AddField(
            model_name="calendarsource",
            name="den_ids",
            field=ArrayField(models.UUIDField(), blank=True, default=list),
        ),
        migrations.AddField(
            model_name="event",
            name="den_ids",
            field=ArrayField(models.UUIDField(), blank=True, default=list),
        ),
        migrations.RunPython(convert_den_names),
        migrations.RemoveField(model_name="calendarsource", name="dens"),
        migrations.RemoveField(model_name="event", name="dens"),
    ]
