import pytest
from django.core.management import call_command

from denlight.library.models import ItemKind, LibraryItem
from denlight.library.services import rate_item
from denlight.library.tests.support import search_titles
from tests.clients import create_client
from tests.factories import UserFactory


@pytest.fixture(autouse=True)
def _load_library(db):
    call_command("load_library")


def test_every_kind_loads_without_ratings():
    rows = LibraryItem.objects.values_list("kind", "rating_count")

    assert set(rows) == {(kind, 0) for kind in ItemKind.values}


def test_search_leaves_out_built_in_items():
    assert search_titles() == []


def test_loading_again_keeps_ratings():
    user = UserFactory()
    item = LibraryItem.objects.first()
    rate_item(user=user, item_id=item.id, stars=4)

    call_command("load_library")

    ratings = create_client(user).get("/library").json()["builtInRatings"]
    assert {"itemId": str(item.id), "sum": 4, "count": 1, "ownStars": 4} in ratings
