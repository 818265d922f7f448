from typing import Any

from django.db import migrations, models


def copy_authors(apps: Any, schema_editor: Any) -> None:
    for report in apps.get_model("chat", "MessageReport").objects.select_related("sender"):
        report.author_id = report.sender_id
        report.author_label = f"{report.sender.display_name} ({report.sender.username})"
        report.save()
    # PostgreSQL rejects ALTER TABLE while a deferred constraint check is pending.
    schema_editor.connection.check_constraints()


class Migration(migrations.Migration):
    dependencies = [("chat", "0001_initial")]

    operations = [
        migrations.AddField("messagereport", "author_id", models.UUIDField(null=True)),
        migrations.AddField("messagereport", "author_label", models.TextField(blank=True)),
        migrations.RunPython(copy_authors),
        migrations.RemoveField("messagereport", "sender"),
    ]
