import pytest
from django.apps import apps

from denlight.chat.models import Channel
from denlight.common.bulk_delete import delete_rows
from denlight.notifications.models import Broadcast
from denlight.packs.models import Pack
from tests.operations import roll_back_writes


def load_tables():
    models = apps.get_models(include_auto_created=True)
    return {model: list(model._base_manager.order_by("pk").values()) for model in models}


@pytest.mark.parametrize(
    ("model", "pack_key"), [(Pack, "id"), (Channel, "pack"), (Broadcast, "pack")]
)
def test_leaves_the_same_rows_as_djangos_delete(stored_scenario, model, pack_key):
    rows = model.objects.filter(**{pack_key: stored_scenario.pack.id})
    with roll_back_writes():
        rows.delete()
        expected_tables = load_tables()

    delete_rows(rows)

    assert load_tables() == expected_tables
