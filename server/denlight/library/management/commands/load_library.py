import json
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser
from django.db import transaction

from denlight.common.choices import BlockType
from denlight.library.serializers import LibraryContentSerializer
from denlight.library.services import save_item

FILE_NAMES = ["ceremonies.json", "activities.json", "campfire.json", "runbooks.json", "plans.json"]

Entry = dict[str, Any]

NO_BLOCK_DETAILS: Entry = {"requirements": [], "supplies": [], "preparation": []}


class Command(BaseCommand):
    help = "Creates or updates the built-in library items. Their ratings are kept."

    def add_arguments(self, parser: CommandParser) -> None:
        default_directory = settings.BASE_DIR.parent / "content" / "library"
        parser.add_argument("directory", nargs="?", type=Path, default=default_directory)

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        entries_by_slug = {
            entry["slug"]: entry
            for file_name in FILE_NAMES
            for entry in json.loads((options["directory"] / file_name).read_bytes())
        }
        entries = [
            *entries_by_slug.values(),
            *load_adventure_plans(options["directory"].parent / "adventurePlans"),
        ]
        for entry in entries:
            serializer = LibraryContentSerializer(data=build_content(entry, entries_by_slug))
            if not serializer.is_valid():
                raise CommandError(f"Item {entry['id']} is invalid: {serializer.errors}")
            save_item(item_id=entry["id"], author=None, content=serializer.validated_data)
        self.stdout.write(f"Loaded {len(entries)} built-in items.")


def load_adventure_plans(directory: Path) -> list[Entry]:
    """Returns the plans in the format of the other entries. The rows exist to hold ratings."""
    return [
        {
            **plan,
            "kind": "plan",
            "minutes": None,
            "prepMinutes": None,
            "blockType": None,
            "tags": [],
            "supplies": [],
            "blocks": [{**block, "notes": "\n".join(block["notes"])} for block in plan["blocks"]],
        }
        for path in sorted(directory.glob("*.json"))
        for adventure in json.loads(path.read_bytes())
        for plan in adventure["plans"]
    ]


def build_content(entry: Entry, entries_by_slug: dict[str, Entry]) -> Entry:
    return {
        **entry,
        "blockType": entry["blockType"] or BlockType.OTHER,
        "body": "\n".join(entry["body"]),
        "blocks": [resolve_block(block, entries_by_slug) for block in entry.get("blocks", [])],
    }


def resolve_block(block: Entry, entries_by_slug: dict[str, Entry]) -> Entry:
    if "itemSlug" not in block:
        return {**NO_BLOCK_DETAILS, **block, "libraryItemId": None}
    entry = entries_by_slug[block["itemSlug"]]
    return {
        **NO_BLOCK_DETAILS,
        "type": entry["blockType"],
        "title": entry["title"],
        "minutes": block.get("minutes", entry["minutes"]),
        "notes": "\n".join(entry["body"]),
        "libraryItemId": entry["id"],
    }
