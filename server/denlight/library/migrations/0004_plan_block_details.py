from typing import Any

from django.db import migrations

MODEL_NAMES = ["library.LibraryItem", "library.OwnItem", "meetings.Template"]


def add_block_details(apps: Any, schema_editor: Any) -> None:
    for model_name in MODEL_NAMES:
        for row in apps.get_model(model_name).objects.exclude(blocks=[]).only("blocks").iterator():
            row.blocks = [
                {"requirements": [], "supplies": [], "preparation": [], **block}
                for block in row.blocks
            ]
            row.save(update_fields=["blocks"])


class Migration(migrations.Migration):
    dependencies = [("library", "0003_report_copies_item"), ("meetings", "0001_initial")]

    operations = [migrations.RunPython(add_block_details, migrations.RunPython.noop)]
