import uuid

import django.core.validators
import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("packs", "0002_logo_and_leaving"),
    ]

    operations = [
        migrations.AddField(
            model_name="household",
            name="has_chosen_dens",
            field=models.BooleanField(default=False),
        ),
        migrations.AddField(
            model_name="household",
            name="merged_into",
            field=models.ForeignKey(
                blank=True,
                null=True,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="merged_households",
                to="packs.household",
            ),
        ),
        migrations.AddField(
            model_name="member",
            name="title",
            field=models.CharField(blank=True, max_length=40),
        ),
        migrations.AddField(
            model_name="pack",
            name="year_start_month",
            field=models.PositiveSmallIntegerField(
                choices=[(6, "June"), (7, "July"), (8, "August")], default=6
            ),
        ),
        migrations.CreateModel(
            name="Den",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("revision", models.PositiveBigIntegerField()),
                ("kindergarten_year", models.PositiveSmallIntegerField(blank=True, null=True)),
                ("label", models.CharField(blank=True, max_length=40)),
                ("crossed_over_on", models.DateField(blank=True, null=True)),
                (
                    "merged_into",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="merged_dens",
                        to="packs.den",
                    ),
                ),
                (
                    "pack",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="packs.pack",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.AddField(
            model_name="member",
            name="led_dens",
            field=models.ManyToManyField(blank=True, related_name="leaders", to="packs.den"),
        ),
        migrations.CreateModel(
            name="HouseholdDen",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "scout_count",
                    models.PositiveSmallIntegerField(
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(9),
                        ]
                    ),
                ),
                (
                    "den",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="household_dens",
                        to="packs.den",
                    ),
                ),
                (
                    "household",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="dens",
                        to="packs.household",
                    ),
                ),
            ],
            options={
                "ordering": ["den_id"],
            },
        ),
        migrations.AddIndex(
            model_name="den",
            index=models.Index(fields=["pack", "revision"], name="den_revision"),
        ),
        migrations.AddConstraint(
            model_name="den",
            constraint=models.CheckConstraint(
                condition=models.Q(("kindergarten_year", None), ("label", ""), _negated=True),
                name="den_has_rank_or_label",
            ),
        ),
        migrations.AddConstraint(
            model_name="householdden",
            constraint=models.UniqueConstraint(
                fields=("household", "den"), name="one_count_per_den"
            ),
        ),
    ]
