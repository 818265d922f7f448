from typing import Any

from django.contrib.postgres.functions import RandomUUID
from django.core.management import BaseCommand

from denlight.packs.models import Pack


class Command(BaseCommand):
    help = "Gives each pack a new sync epoch. Run it after restoring the database from a backup."

    def handle(self, *args: Any, **options: Any) -> None:
        pack_count = Pack.objects.update(sync_epoch=RandomUUID())
        self.stdout.write(f"Reset the sync epoch of {pack_count} packs.")
