import uuid

from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("packs", "0008_pack_number_prefix")]

    operations = [
        migrations.AddField(
            model_name="pack", name="feed_revision", field=models.UUIDField(default=uuid.uuid4)
        ),
    ]
