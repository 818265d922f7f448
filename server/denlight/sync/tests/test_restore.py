"""A rolled-back savepoint simulates restoring a backup."""

import pytest
from django.db import transaction

from denlight.sync.tests.support import build_delete, build_update
from tests.clients import pull_changes, push_changes


def pull_cursor(member):
    page = pull_changes(member)
    return {"since": page["revision"], "revisionToken": page["revisionToken"]}


@pytest.fixture
def lost_cursor(leader, block):
    with transaction.atomic():
        push_changes(leader, build_update(block, title="Lost"))
        cursor = pull_cursor(leader)
        transaction.set_rollback(True)
    return cursor


def test_pull_from_a_lost_revision_starts_again(leader, lost_cursor):
    page = pull_changes(leader, **lost_cursor)

    assert page["isRestored"]
    assert [row["title"] for row in page["records"]["block"]] == ["Relay"]


def test_restore_is_detected_after_the_revision_is_reused(leader, block, lost_cursor):
    push_changes(leader, build_update(block, title="New"), build_update(block, minutes=5))

    assert pull_changes(leader, **lost_cursor)["isRestored"]


def test_later_pushes_are_not_reported_as_a_restore(leader, block):
    cursor = pull_cursor(leader)

    push_changes(leader, build_update(block, title="New"))

    assert not pull_changes(leader, **cursor)["isRestored"]


def test_delete_based_on_a_lost_revision_conflicts(leader, coleader, block, lost_cursor):
    push_changes(coleader, build_update(block, notes="Written after the restore"))

    rejections = push_changes(leader, build_delete(block, lost_cursor["since"]), **lost_cursor)

    assert rejections == {0: "delete_conflict"}
