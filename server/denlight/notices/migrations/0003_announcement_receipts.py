from datetime import timedelta

from django.apps.registry import Apps
from django.db import migrations
from django.utils import timezone


def convert_read_positions(apps: Apps, _schema_editor: object) -> None:
    """Keeps the "Seen by" counts that version 1 derived from each member's read position."""
    receipt_model = apps.get_model("notices", "SeenReceipt")
    messages = apps.get_model("chat", "Message").objects.filter(
        channel__kind="announcements", sent_at__gt=timezone.now() - timedelta(days=60)
    )
    for message in messages.exclude(sender=None).select_related("channel"):
        pack_id = message.channel.pack_id
        notice, _ = apps.get_model("notices", "Notice").objects.get_or_create(
            id=message.id, pack_id=pack_id, message=message
        )
        readers = apps.get_model("packs", "Member").objects.filter(
            pack_id=pack_id,
            user__read_states__channel=message.channel,
            user__read_states__read_sequence__gte=message.sequence,
        )
        receipt_model.objects.bulk_create(
            (receipt_model(notice=notice, member=member) for member in readers),
            ignore_conflicts=True,
        )


class Migration(migrations.Migration):
    dependencies = [("notices", "0002_stored_changes")]

    operations = [migrations.RunPython(convert_read_positions, migrations.RunPython.noop)]
