from typing import Any

from django.db import migrations, models


def copy_sender_pack(apps: Any, schema_editor: Any) -> None:
    senders = apps.get_model("packs", "Member").objects.filter(id=models.OuterRef("sender_id"))
    apps.get_model("notifications", "Broadcast").objects.update(pack_id=senders.values("pack_id"))
    # PostgreSQL rejects ALTER TABLE while a deferred constraint check is pending.
    schema_editor.connection.check_constraints()


class Migration(migrations.Migration):
    dependencies = [("notifications", "0001_initial"), ("packs", "0002_logo_and_leaving")]

    operations = [
        migrations.AddField(
            model_name="broadcast",
            name="pack",
            field=models.ForeignKey("packs.pack", models.CASCADE, null=True, related_name="+"),
        ),
        migrations.RunPython(copy_sender_pack),
        migrations.AlterField(
            model_name="broadcast",
            name="pack",
            field=models.ForeignKey("packs.pack", models.CASCADE, related_name="+"),
        ),
        migrations.RemoveField(model_name="broadcast", name="sender"),
    ]
