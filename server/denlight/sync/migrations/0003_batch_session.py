import uuid

from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("sync", "0002_event_edit")]

    operations = [
        migrations.AddField(
            model_name="appliedbatch",
            name="session_id",
            field=models.UUIDField(default=uuid.uuid4),
            preserve_default=False,
        ),
    ]
