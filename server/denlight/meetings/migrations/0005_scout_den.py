from typing import Any

from django.db import migrations, models

from denlight.packs.migrations._den_names import DenConverter


def convert_den_names(apps: Any, schema_editor: Any) -> None:
    for pack in apps.get_model("packs", "Pack").objects.all():
        converter = DenConverter(apps, pack)
        scouts = apps.get_model("meetings", "Scout").objects.filter(pack=pack)
        for name in scouts.values_list("den_name", flat=True).distinct():
            for den_id in converter.convert_names([name]):
                scouts.filter(den_name=name).update(den_id=den_id)
    # PostgreSQL rejects ALTER TABLE while a deferred constraint check is pending.
    schema_editor.connection.check_constraints()


class Migration(migrations.Migration):
    dependencies = [("meetings", "0004_start_constraints"), ("packs", "0004_household_dens")]

    operations = [
        migrations.RenameField(model_name="scout", old_name="den", new_name="den_name"),
        migrations.AddField(
            model_name="scout",
            name="den",
            field=models.ForeignKey(
                "packs.den", models.RESTRICT, blank=True, null=True, related_name="scouts"
            ),
        ),
        migrations.RunPython(convert_den_names),
        migrations.RemoveField(model_name="scout", name="den_name"),
    ]
