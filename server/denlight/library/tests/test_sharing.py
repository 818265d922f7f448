import pytest

from denlight.library.tests.support import create_item, put_item, search_titles
from tests.clients import create_client
from tests.factories import UserFactory

pytestmark = pytest.mark.django_db

SUPPLY = {"name": "Rope", "quantity": 1, "per": "pair", "isConsumable": False}
STEP = {"text": "Cut the rope", "daysAhead": 1, "isForFamilies": False}
BLOCK = {
    "type": "opening",
    "title": "Flags",
    "minutes": 5,
    "notes": "",
    "libraryItemId": None,
    "requirements": [],
    "supplies": [],
    "preparation": [],
}


def test_plan_does_not_store_a_presenter():
    assert create_item(kind="plan", blocks=[{**BLOCK, "presenter": "Dave"}]).blocks == [BLOCK]


def test_plan_minutes_are_the_sum_of_its_blocks():
    assert create_item(kind="plan", minutes=1, blocks=[BLOCK] * 3).minutes == 15


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"body": "x" * 20_001}, "body"),
        ({"supplies": ["x" * 4001]}, "supplies"),
        ({"minutes": 181}, "minutes"),
        ({"minutes": None}, "minutes"),
        ({"kind": "plan"}, "blocks"),
    ],
)
def test_invalid_content_names_the_field(fields, invalid_field):
    assert list(put_item(UserFactory(), **fields).json()["fields"]) == [invalid_field]


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "Shit"},
        {"summary": "Shit"},
        {"tags": ["Shit"]},
        {"supplies": ["Shit"]},
        {"body": "Shit"},
        {"kind": "plan", "blocks": [{**BLOCK, "title": "Shit"}]},
        {"kind": "plan", "blocks": [{**BLOCK, "notes": "Shit"}]},
        {"kind": "plan", "blocks": [{**BLOCK, "supplies": [{**SUPPLY, "name": "Shit"}]}]},
        {"kind": "plan", "blocks": [{**BLOCK, "preparation": [{**STEP, "text": "Shit"}]}]},
    ],
)
def test_blocked_word_is_named(fields):
    error = put_item(UserFactory(), **fields).json()

    assert (error["code"], error["fields"]) == ("word_blocked", {"word": "shit"})


def test_another_user_cannot_withdraw_an_item():
    item = create_item()

    create_client(UserFactory()).delete(f"/library/items/{item.id}")

    assert search_titles() == [item.title]
