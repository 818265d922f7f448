from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from denlight.accounts.models import Session
from denlight.events.rsvps import save_rsvp
from denlight.meetings.models import Block, Meeting
from denlight.packs.members import change_role
from denlight.sync.tests.support import build_block_create, build_update
from tests.clients import build_change, post_batch, push_changes
from tests.concurrency import run_interleaved
from tests.factories import BlockFactory, EventFactory, MeetingFactory


def count_queries(leader, changes):
    with CaptureQueriesContext(connection) as queries:
        assert push_changes(leader, *changes) == {}
    return len(queries)


@pytest.mark.parametrize("text", ["NULL", "\\N", 'a\tb\r\n\\.\n{"é", 🐺} 100%s'])
def test_created_text_is_stored_unchanged(block, leader, text):
    step = {"text": text, "daysAhead": 1, "isForFamilies": False}
    values = {"notes": text, "preparation": [step], "requirements": [text]}
    change = build_block_create(block.meeting, **values)

    push_changes(leader, change)

    assert Block.objects.values(*values).get(id=change["recordId"]) == values


def test_lone_surrogate_is_rejected(leader, meeting):
    change = build_block_create(meeting, notes="Half a pair: \ud83d")

    assert push_changes(leader, change) == {0: "invalid"}


def test_resent_batch_is_applied_once(leader, block):
    batch_id = uuid4()
    push_changes(leader, build_update(block, order=-1), batch_id=batch_id)
    push_changes(leader, build_update(block, order=-2))

    push_changes(leader, build_update(block, order=-1), batch_id=batch_id)

    assert Block.objects.get().order == -2


def test_resent_batch_gets_its_stored_result_before_validation(leader, meeting):
    batch_id = uuid4()
    push_changes(leader, build_block_create(meeting, minutes=0), batch_id=batch_id)

    assert push_changes(leader, {"operation": "unknown"}, batch_id=batch_id) == {0: "invalid"}


def test_invalid_change_is_rejected_alone(leader, meeting):
    changes = [build_block_create(meeting, minutes=minutes) for minutes in (0, 1, 180, 181)]

    assert push_changes(leader, *changes) == {0: "invalid", 3: "invalid"}
    assert Block.objects.count() == 2


def test_rejection_names_the_invalid_field(leader, meeting):
    [rejection] = post_batch(leader, [build_block_create(meeting, minutes=0)]).json()["rejections"]

    assert rejection["fieldNames"] == ["minutes"]


def test_unstorable_base_value_is_rejected_alone(leader, meeting):
    meeting.notes = "a\0"
    changes = [build_update(meeting, notes="a"), build_block_create(meeting)]

    assert push_changes(leader, *changes) == {0: "field_conflict"}


def test_timestamp_that_overflows_in_the_pack_zone_is_rejected(leader, pack):
    values = {"start": "0001-01-01T00:00:00Z"}
    change = build_change("update", "event", EventFactory(pack=pack).id, values=values)

    assert push_changes(leader, change) == {0: "invalid"}


def test_text_is_stored_untrimmed(leader, meeting):
    push_changes(leader, build_update(meeting, notes=" Bring "))

    assert Meeting.objects.get().notes == " Bring "


def test_record_of_another_pack_cannot_be_updated(leader):
    assert push_changes(leader, build_update(MeetingFactory(), title="X")) == {0: "invalid"}


def test_record_of_another_pack_cannot_be_referenced(leader):
    assert push_changes(leader, build_block_create(MeetingFactory())) == {0: "parent_deleted"}


def test_query_count_does_not_grow_with_the_creates(leader, meeting):
    expected_count = count_queries(leader, [build_block_create(meeting)])

    changes = [build_block_create(meeting) for _ in range(50)]

    assert count_queries(leader, changes) == expected_count


def test_query_count_does_not_grow_with_the_updates(leader, meeting):
    blocks = BlockFactory.create_batch(12, meeting=meeting)
    [first_change, *changes] = [build_update(block, minutes=5) for block in blocks]

    assert count_queries(leader, changes) == count_queries(leader, [first_change])


def test_one_batch_updates_a_record_twice(leader, block):
    push_changes(leader, build_update(block, minutes=5), build_update(block, title="Knots"))

    assert Block.objects.values_list("minutes", "title").get() == (5, "Knots")


@pytest.mark.django_db(transaction=True)
def test_push_during_a_demotion_is_rejected(leader, coleader, meeting):
    _, response = run_interleaved(
        lambda: change_role(actor=leader, member_id=coleader.id, role="parent"),
        lambda: post_batch(coleader, [build_update(meeting, title="Derby")]),
    )

    assert response.status_code == 403


@pytest.mark.django_db(transaction=True)
def test_event_delete_during_an_rsvp_gets_server_busy(leader, pack, parent):
    event = EventFactory(pack=pack)

    _, response = run_interleaved(
        lambda: save_rsvp(
            session=Session.objects.create(user=parent.user),
            event_id=event.id,
            household_id=parent.household_id,
            answer="no",
            adults=0,
            scouts=0,
            sibling_count=0,
        ),
        lambda: post_batch(leader, [build_change("delete", "event", event.id)]),
    )

    assert (response.status_code, response.json()["code"]) == (503, "server_busy")
