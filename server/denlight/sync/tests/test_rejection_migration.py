from importlib import import_module
from uuid import uuid4

import pytest
from django.apps import apps

from denlight.sync.models import AppliedBatch

migration = import_module("denlight.sync.migrations.0006_stored_rejections")


@pytest.mark.parametrize(
    ("reason", "expected_reason"),
    [("text_conflict", "field_conflict"), ("record_deleted", "record_deleted")],
)
def test_converts_a_stored_version_1_rejection(pack, reason, expected_reason):
    rejection = {"index": 3, "reason": reason, "message": "Rejected."}
    batch = AppliedBatch.objects.create(
        pack=pack, batch_id=uuid4(), session_id=uuid4(), rejections=[rejection]
    )

    migration.convert_rejections(apps, None)

    batch.refresh_from_db()
    assert batch.rejections == [rejection | {"reason": expected_reason, "field_names": []}]
