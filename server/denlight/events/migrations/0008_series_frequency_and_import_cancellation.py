from django.apps.registry import Apps
from django.db import migrations, models
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

VERSION_1_IMPORT_REASON = "This event was taken off the calendar."


def mark_import_cancellations(apps: Apps, _schema_editor: BaseDatabaseSchemaEditor) -> None:
    events = apps.get_model("events.Event").objects
    events.filter(cancel_reason=VERSION_1_IMPORT_REASON).update(is_canceled_by_import=True)


class Migration(migrations.Migration):
    dependencies = [("events", "0007_shifts_and_write_ins")]

    operations = [
        migrations.AddField(
            model_name="event",
            name="series_frequency",
            field=models.CharField(
                choices=[
                    ("unspecified", "Unspecified"),
                    ("weekly", "Weekly"),
                    ("biweekly", "Biweekly"),
                    ("monthly", "Monthly"),
                ],
                default="unspecified",
                max_length=20,
            ),
        ),
        migrations.AddField(
            model_name="event",
            name="is_canceled_by_import",
            field=models.BooleanField(default=False),
        ),
        migrations.RunPython(mark_import_cancellations, migrations.RunPython.noop),
    ]
