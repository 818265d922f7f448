from importlib import import_module

import pytest
from django.apps import apps

from denlight.packs.models import Pack
from tests.clients import create_client

migration = import_module("denlight.packs.migrations.0008_pack_number_prefix")

pytestmark = pytest.mark.parametrize(
    ("number", "expected_number"),
    [("Pack 42", "42"), ("pack #42", "42"), ("Pack B12", "B12"), ("Packard", "Packard")],
)


def test_request_stores_the_number_without_its_prefix(leader, number, expected_number):
    body = {"number": number, "timeZone": "UTC"}

    response = create_client(leader.user).put(f"/packs/{leader.pack_id}/profile", body)

    assert response.json()["number"] == expected_number


def test_migration_removes_a_stored_prefix(pack, number, expected_number):
    Pack.objects.update(number=number)

    migration.remove_number_prefixes(apps, None)

    assert Pack.objects.get().number == expected_number
