from importlib import import_module

from django.apps import apps

from denlight.library.models import LibraryItem
from denlight.library.tests.support import create_item
from denlight.meetings.models import Template

migration = import_module("denlight.library.migrations.0004_plan_block_details")

BLOCKS = [{"title": "Relay"}]
EXPECTED_BLOCKS = [{"title": "Relay", "requirements": [], "supplies": [], "preparation": []}]


def test_template_blocks_get_empty_details(pack):
    Template.objects.create(pack=pack, revision=pack.revision, title="Den night", blocks=BLOCKS)

    migration.add_block_details(apps, None)

    assert Template.objects.get().blocks == EXPECTED_BLOCKS


def test_shared_plan_blocks_get_empty_details(db):
    items = LibraryItem.objects.filter(id=create_item().id)
    items.update(blocks=BLOCKS)

    migration.add_block_details(apps, None)

    assert items.get().blocks == EXPECTED_BLOCKS
