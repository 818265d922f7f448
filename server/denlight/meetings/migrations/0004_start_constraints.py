from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("meetings", "0003_event_owns_start")]

    operations = [
        migrations.AddConstraint(
            model_name="meeting",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("date", None), ("event__isnull", False), ("start_time", None)),
                    models.Q(
                        ("date__isnull", False), ("event", None), ("start_time__isnull", False)
                    ),
                    _connector="OR",
                ),
                name="meeting_start_has_one_owner",
            ),
        ),
        migrations.AddConstraint(
            model_name="meeting",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("event__isnull", False), ("published_at", None), _connector="OR"
                ),
                name="published_meeting_has_event",
            ),
        ),
    ]
