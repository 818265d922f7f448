from django.db import migrations


class Migration(migrations.Migration):
    """Hands the EventEdit table, with its rows, to the event_notifications app."""

    dependencies = [("sync", "0003_batch_session")]

    operations = [
        migrations.SeparateDatabaseAndState(
            database_operations=[
                migrations.AlterModelTable("EventEdit", "event_notifications_eventedit")
            ],
            state_operations=[migrations.DeleteModel("EventEdit")],
        )
    ]
