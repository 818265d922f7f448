from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor


def convert_rejections(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """A phone can resend a batch that version 1 applied, and must understand its stored result."""
    for batch in apps.get_model("sync", "AppliedBatch").objects.exclude(rejections=[]).iterator():
        for rejection in batch.rejections:
            rejection["field_names"] = []
            if rejection["reason"] == "text_conflict":
                rejection["reason"] = "field_conflict"
        batch.save(update_fields=["rejections"])


class Migration(migrations.Migration):
    dependencies = [("sync", "0005_deleted_pack_member")]

    operations = [migrations.RunPython(convert_rejections, migrations.RunPython.noop)]
