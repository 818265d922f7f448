import django.core.validators
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("events", "0003_tour_plan_overrides"),
        ("meetings", "0001_initial"),
        ("packs", "0002_logo_and_leaving"),
    ]

    operations = [
        migrations.AddField(
            model_name="meeting",
            name="start_offset_minutes",
            field=models.IntegerField(
                default=0,
                validators=[
                    django.core.validators.MinValueValidator(-527040),
                    django.core.validators.MaxValueValidator(527040),
                ],
            ),
        ),
        migrations.AlterField(
            model_name="meeting",
            name="date",
            field=models.DateField(blank=True, null=True),
        ),
        migrations.AlterField(
            model_name="meeting",
            name="start_time",
            field=models.TimeField(blank=True, null=True),
        ),
        migrations.AlterField(
            model_name="meeting",
            name="title",
            field=models.CharField(blank=True, max_length=120),
        ),
    ]
