from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("events", "0002_rsvps_and_claims"),
    ]

    operations = [
        migrations.AddField(
            model_name="campout",
            name="base_departs_at",
            field=models.DateTimeField(blank=True, null=True),
        ),
        migrations.AddField(
            model_name="campout",
            name="base_destination",
            field=models.CharField(blank=True, max_length=500),
        ),
        migrations.AddField(
            model_name="campout",
            name="base_returns_at",
            field=models.DateTimeField(blank=True, null=True),
        ),
        migrations.AlterField(
            model_name="campout",
            name="departs_at",
            field=models.DateTimeField(blank=True, null=True),
        ),
        migrations.AlterField(
            model_name="campout",
            name="returns_at",
            field=models.DateTimeField(blank=True, null=True),
        ),
    ]
