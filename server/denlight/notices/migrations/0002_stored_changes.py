from uuid import uuid4

from django.apps.registry import Apps
from django.db import migrations
from django.utils import timezone


def add_notices(apps: Apps, _schema_editor: object) -> None:
    """Gives each canceled event that has not ended a notice, and completes the queued edits."""
    notice_model = apps.get_model("notices", "Notice")
    events = apps.get_model("events", "Event").objects.filter(end__gt=timezone.now())
    notice_model.objects.bulk_create(
        notice_model(pack_id=event.pack_id, event=event, kind="canceled")
        for event in events.exclude(canceled_at=None)
    )
    for edit in apps.get_model("event_notifications", "EventEdit").objects.all():
        edit.changes = [
            {**change, "notice_id": str(uuid4()), "day_summary": change["summary"]}
            for change in edit.changes
        ]
        edit.save(update_fields=["changes"])


class Migration(migrations.Migration):
    dependencies = [("event_notifications", "0002_den_ids"), ("notices", "0001_initial")]

    operations = [migrations.RunPython(add_notices, migrations.RunPython.noop)]
