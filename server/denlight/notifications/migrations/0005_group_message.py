from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("notifications", "0004_spot_released"),
    ]

    operations = [
        migrations.AlterField(
            model_name="broadcast",
            name="kind",
            field=models.CharField(
                choices=[
                    ("meeting_published", "Meeting Published"),
                    ("announcement", "Announcement"),
                    ("direct_message", "Direct Message"),
                    ("group_message", "Group Message"),
                    ("event_canceled", "Event Canceled"),
                    ("event_changed", "Event Changed"),
                    ("rsvp_request", "Rsvp Request"),
                    ("checklist_reminder", "Checklist Reminder"),
                    ("spot_released", "Spot Released"),
                ],
                max_length=20,
            ),
        ),
    ]
