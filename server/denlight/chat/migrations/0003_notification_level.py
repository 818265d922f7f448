from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("chat", "0002_report_copies_author")]

    operations = [
        migrations.RenameField("readstate", "is_muted", "notification_level"),
        # PostgreSQL casts each boolean to the text "true" or "false".
        migrations.AlterField(
            model_name="readstate",
            name="notification_level",
            field=models.CharField(
                choices=[("all", "All"), ("leaders", "Leaders"), ("none", "None")],
                default="leaders",
                max_length=10,
            ),
        ),
        migrations.RunSQL(
            "UPDATE chat_readstate SET notification_level ="
            " CASE notification_level WHEN 'true' THEN 'none' ELSE 'leaders' END",
            "UPDATE chat_readstate SET notification_level = (notification_level = 'none')::text",
        ),
    ]
