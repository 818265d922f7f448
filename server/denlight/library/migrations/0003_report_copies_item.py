from typing import Any

from django.db import migrations, models


def copy_items(apps: Any, schema_editor: Any) -> None:
    for report in apps.get_model("library", "ItemReport").objects.select_related("item__author"):
        item = report.item
        block_texts = [block[field] for block in item.blocks for field in ("title", "notes")]
        texts = [item.title, item.summary, *item.tags, *item.supplies, item.body, *block_texts]
        report.title = item.title
        report.body = "\n\n".join(texts)
        if item.author:
            report.author_id = item.author_id
            report.author_label = f"{item.author.display_name} ({item.author.username})"
        report.save()


class Migration(migrations.Migration):
    dependencies = [("library", "0002_own_item")]

    operations = [
        migrations.AddField("itemreport", "author_id", models.UUIDField(null=True)),
        migrations.AddField("itemreport", "author_label", models.TextField(blank=True)),
        migrations.AddField(
            "itemreport", "body", models.TextField(default=""), preserve_default=False
        ),
        migrations.AddField(
            "itemreport",
            "title",
            models.CharField(default="", max_length=120),
            preserve_default=False,
        ),
        migrations.AlterField(
            "itemreport",
            "item",
            models.ForeignKey(
                "library.libraryitem",
                models.DO_NOTHING,
                db_constraint=False,
                related_name="reports",
            ),
        ),
        migrations.RunPython(copy_items),
    ]
