from typing import Any

from django.db import migrations


def create_missing_channels(apps: Any, schema_editor: Any) -> None:
    channel_model = apps.get_model("chat", "Channel")
    announcements = channel_model.objects.filter(kind="announcements")
    packs = apps.get_model("packs", "Pack").objects.exclude(id__in=announcements.values("pack_id"))
    dens = apps.get_model("packs", "Den").objects.filter(channel=None)
    channel_model.objects.bulk_create(
        [
            *(channel_model(pack=pack, kind="announcements") for pack in packs),
            *(channel_model(pack_id=den.pack_id, kind="den", den=den) for den in dens),
        ]
    )


class Migration(migrations.Migration):
    dependencies = [
        ("chat", "0004_den_channels_and_polls"),
        # These create the dens of version 1's names.
        ("events", "0004_den_ids"),
        ("meetings", "0005_scout_den"),
        ("packs", "0004_household_dens"),
    ]

    operations = [migrations.RunPython(create_missing_channels, migrations.RunPython.noop)]
