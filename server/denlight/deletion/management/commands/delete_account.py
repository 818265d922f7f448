from typing import Any
from uuid import UUID

from django.core.management import BaseCommand, CommandError, CommandParser

from denlight.accounts.models import User
from denlight.common.errors import ApiError
from denlight.deletion.accounts import delete_account


class Command(BaseCommand):
    help = "Deletes an account as the app does, for a request that arrived by email."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("user_id", type=UUID)

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            delete_account(user=User.objects.get(id=options["user_id"]))
        except (ApiError, User.DoesNotExist) as error:
            raise CommandError(error) from error
        self.stdout.write(f"Deleted user {options['user_id']}.")
