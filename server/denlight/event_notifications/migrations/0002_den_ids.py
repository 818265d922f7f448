from typing import Any

from django.db import migrations

from denlight.packs.migrations._den_names import DenConverter


def convert_den_names(apps: Any, schema_editor: Any) -> None:
    for edit in apps.get_model("event_notifications", "EventEdit").objects.all():
        converter = DenConverter(apps, edit.sender.pack)
        for change in edit.changes:
            change["den_ids"] = [
                str(den_id) for den_id in converter.convert_names(change.pop("dens"))
            ]
        edit.save(update_fields=["changes"])


class Migration(migrations.Migration):
    dependencies = [("event_notifications", "0001_initial"), ("packs", "0004_household_dens")]

    operations = [migrations.RunPython(convert_den_names)]
