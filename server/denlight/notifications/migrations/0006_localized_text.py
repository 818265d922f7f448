from django.db import migrations, models


def convert_to_json(column: str) -> migrations.RunSQL:
    """Stored text becomes a JSON string. AlterField alone would parse it as JSON."""
    statement = f"ALTER TABLE notifications_broadcast ALTER {column} TYPE"
    return migrations.RunSQL(
        sql=f"{statement} jsonb USING to_jsonb({column})",
        reverse_sql=f"{statement} varchar USING coalesce({column} ->> 'en', {column} #>> '{{}}')",
        state_operations=[migrations.AlterField("broadcast", column, models.JSONField())],
    )


class Migration(migrations.Migration):
    dependencies = [("notifications", "0005_group_message")]

    operations = [convert_to_json("title"), convert_to_json("body")]
