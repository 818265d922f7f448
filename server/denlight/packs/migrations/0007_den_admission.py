from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("packs", "0006_household_profiles"),
    ]

    operations = [
        migrations.AddField(
            model_name="householdden",
            name="is_admitted",
            field=models.BooleanField(default=False),
        ),
    ]
