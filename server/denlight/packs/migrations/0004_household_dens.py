from typing import Any

from django.db import migrations

from denlight.packs.migrations._den_names import DenConverter


def move_dens_to_households(apps: Any, schema_editor: Any) -> None:
    """Gives a household one scout in each of its adults' dens. With none, it has not chosen."""
    households = apps.get_model("packs", "Household").objects
    for pack in apps.get_model("packs", "Pack").objects.all():
        converter = DenConverter(apps, pack)
        for household in households.filter(pack=pack).prefetch_related("members"):
            names = [name for member in household.members.all() for name in member.dens]
            for den_id in converter.convert_names(names):
                household.dens.create(den_id=den_id, scout_count=1)
    households.filter(dens__isnull=False).update(has_chosen_dens=True)
    # PostgreSQL rejects ALTER TABLE while a deferred constraint check is pending.
    schema_editor.connection.check_constraints()


class Migration(migrations.Migration):
    dependencies = [("packs", "0003_dens")]

    operations = [
        migrations.RunPython(move_dens_to_households),
        migrations.RemoveField(model_name="member", name="dens"),
    ]
