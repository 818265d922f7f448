from datetime import timedelta
from uuid import uuid4

from django.db.models import F

from denlight.packs.models import Role
from denlight.sync.models import AppliedBatch
from denlight.sync.tasks import BATCH_RETENTION_PERIOD, delete_superseded_batches
from tests.clients import create_client
from tests.factories import MemberFactory


def push_batch(client, member):
    batch_id = uuid4()
    client.post(f"/packs/{member.pack_id}/changes", {"batchId": batch_id, "changes": []})
    return batch_id


def get_batch_ids_kept_after(duration):
    AppliedBatch.objects.update(created_at=F("created_at") - duration)
    delete_superseded_batches()
    return set(AppliedBatch.objects.values_list("batch_id", flat=True))


def test_only_the_last_batch_of_a_session_outlives_the_retention_period(leader):
    client = create_client(leader.user)
    push_batch(client, leader)
    last_batch_id = push_batch(client, leader)

    assert get_batch_ids_kept_after(BATCH_RETENTION_PERIOD) == {last_batch_id}


def test_superseded_batch_is_kept_for_the_retention_period(leader):
    client = create_client(leader.user)
    batch_ids = {push_batch(client, leader), push_batch(client, leader)}

    assert get_batch_ids_kept_after(BATCH_RETENTION_PERIOD - timedelta(days=1)) == batch_ids


def test_batch_of_another_session_supersedes_nothing(leader):
    batch_ids = {push_batch(create_client(leader.user), leader) for _ in range(2)}

    assert get_batch_ids_kept_after(BATCH_RETENTION_PERIOD) == batch_ids


def test_batch_of_another_pack_supersedes_nothing(leader):
    client = create_client(leader.user)
    other_membership = MemberFactory(user=leader.user, role=Role.LEADER)
    batch_ids = {push_batch(client, leader), push_batch(client, other_membership)}

    assert get_batch_ids_kept_after(BATCH_RETENTION_PERIOD) == batch_ids
