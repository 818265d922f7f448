from uuid import uuid4

from denlight.library.models import LibraryItem
from tests.clients import create_anonymous_client, create_client
from tests.factories import UserFactory

CONTENT = {
    "kind": "activity",
    "title": "Sock Toss",
    "summary": "",
    "minutes": 10,
    "prepMinutes": None,
    "blockType": "activity",
    "tags": [],
    "supplies": [],
    "body": "Aim for the bucket.",
    "blocks": [],
}


def put_item(user, item_id=None, **fields):
    return create_client(user).put(f"/library/items/{item_id or uuid4()}", {**CONTENT, **fields})


def create_item(author=None, **fields):
    response = put_item(author or UserFactory(), **fields)
    assert response.status_code == 200, response.json()
    return LibraryItem.objects.get(id=response.json()["id"])


def get_page(**parameters):
    query = {"kinds": ["activity"], "sort": "newest", **parameters}
    return create_anonymous_client().get("/library/items", query).json()


def search_titles(**parameters):
    return [item["title"] for item in get_page(**parameters)["items"]]
