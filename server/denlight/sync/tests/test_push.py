from uuid import uuid4

import pytest

from denlight.meetings.models import Block, Meeting
from denlight.packs.members import change_role
from tests.clients import build_change, post_batch, pull_changes, push_changes
from tests.concurrency import run_interleaved
from tests.factories import BlockFactory, EventFactory, MeetingFactory

MEETING_VALUES = {"title": "Pack night", "date": "2027-01-19", "startTime": "18:30"}
EMPTY_TEXT = {"notes": ""}


@pytest.fixture
def meeting(pack):
    return MeetingFactory(pack=pack)


def build_block_create(meeting_id, minutes=10):
    values = {"meetingId": meeting_id, "order": 0, "type": "other", "title": "Game"}
    return build_change("create", "block", values={**values, "minutes": minutes})


def build_meeting_update(meeting, base_notes="", **values):
    base_text = {"notes": base_notes}
    return build_change("update", "meeting", meeting.id, values=values, baseText=base_text)


def build_meeting_delete(meeting, blocks=()):
    children = [
        {"recordType": "block", "recordId": block.id, "baseText": EMPTY_TEXT} for block in blocks
    ]
    return build_change("delete", "meeting", meeting.id, baseText=EMPTY_TEXT, children=children)


def test_edits_of_different_fields_both_survive(leader, coleader, meeting):
    push_changes(leader, build_meeting_update(meeting, title="Derby"))
    push_changes(coleader, build_meeting_update(meeting, notes="Bring the track"))

    meeting.refresh_from_db()
    assert (meeting.title, meeting.notes) == ("Derby", "Bring the track")


def test_resent_batch_is_applied_once(leader, meeting):
    batch_id = uuid4()
    push_changes(leader, build_meeting_update(meeting, title="First"), batch_id=batch_id)
    push_changes(leader, build_meeting_update(meeting, title="Second"))

    push_changes(leader, build_meeting_update(meeting, title="First"), batch_id=batch_id)

    assert Meeting.objects.get().title == "Second"


def test_notes_edit_with_stale_base_text_is_rejected(leader, coleader, meeting):
    push_changes(leader, build_meeting_update(meeting, notes="First"))

    rejections = push_changes(coleader, build_meeting_update(meeting, notes="Second"))

    assert rejections == {0: "text_conflict"}
    assert Meeting.objects.get().notes == "First"


def test_trailing_whitespace_causes_no_conflict(leader, meeting):
    push_changes(leader, build_meeting_update(meeting, notes="Bring "))

    assert push_changes(leader, build_meeting_update(meeting, "Bring ", notes="Bring rope")) == {}


def test_invalid_change_is_rejected_alone(leader, meeting):
    changes = [build_block_create(meeting.id, minutes) for minutes in (0, 1, 180, 181)]

    assert push_changes(leader, *changes) == {0: "invalid", 3: "invalid"}
    assert Block.objects.count() == 2


def test_unstorable_base_text_is_rejected_alone(leader, meeting):
    changes = [build_meeting_update(meeting, "a\0", notes="a"), build_block_create(meeting.id)]

    assert push_changes(leader, *changes) == {0: "text_conflict"}


def test_timestamp_that_overflows_in_the_pack_zone_is_rejected(leader, pack):
    values = {"start": "0001-01-01T00:00:00Z"}
    change = build_change("update", "event", EventFactory(pack=pack).id, values=values)

    assert push_changes(leader, change) == {0: "invalid"}


def test_create_of_an_existing_id_changes_nothing(leader, meeting):
    change = build_change("create", "meeting", meeting.id, values={**MEETING_VALUES, "title": "X"})

    assert push_changes(leader, change) == {}
    assert Meeting.objects.get().title == meeting.title


def test_record_of_another_pack_cannot_be_updated(leader):
    assert push_changes(leader, build_meeting_update(MeetingFactory(), title="X")) == {0: "invalid"}


def test_record_of_another_pack_cannot_be_referenced(leader):
    assert push_changes(leader, build_block_create(MeetingFactory().id)) == {0: "invalid"}


def test_delete_leaves_tombstones_for_the_record_and_its_children(leader, meeting):
    block = BlockFactory(meeting=meeting)

    push_changes(leader, build_meeting_delete(meeting, [block]))

    deleted_ids = {tombstone["recordId"] for tombstone in pull_changes(leader)["tombstones"]}
    assert deleted_ids == {str(meeting.id), str(block.id)}


def test_record_deleted_earlier_in_the_batch_cannot_be_referenced(leader, meeting):
    block = BlockFactory(meeting=meeting)
    changes = [
        build_change("update", "block", block.id, values={"minutes": 5}),
        build_meeting_delete(meeting, [block]),
        build_block_create(meeting.id),
    ]

    assert push_changes(leader, *changes) == {2: "invalid"}


def test_create_repeated_in_one_batch_is_applied_once(leader, meeting):
    change = build_block_create(meeting.id)

    assert push_changes(leader, change, change) == {}


def test_delete_with_an_unlisted_child_is_rejected_whole(leader, meeting):
    blocks = BlockFactory.create_batch(2, meeting=meeting)

    assert push_changes(leader, build_meeting_delete(meeting, blocks[:1])) == {0: "delete_conflict"}
    assert Block.objects.count() == 2


def test_delete_of_unseen_notes_is_rejected(leader, meeting):
    block = BlockFactory(meeting=meeting, notes="Added by another leader")

    assert push_changes(leader, build_meeting_delete(meeting, [block])) == {0: "delete_conflict"}


@pytest.mark.parametrize(("restores", "expected"), [(False, {0: "record_deleted"}), (True, {})])
def test_deleted_id_is_restored_only_on_request(leader, meeting, restores, expected):
    push_changes(leader, build_meeting_delete(meeting))
    change = build_change(
        "create", "meeting", meeting.id, values=MEETING_VALUES, restoresDeleted=restores
    )

    assert push_changes(leader, change) == expected


def test_deleting_an_event_gives_its_meeting_a_new_revision(leader, pack):
    event = EventFactory(pack=pack)
    meeting = MeetingFactory(pack=pack, event=event)
    base_text = {"notes": "", "familyDetails": ""}

    push_changes(leader, build_change("delete", "event", event.id, baseText=base_text))

    assert pull_changes(leader, meeting.revision)["records"]["meeting"][0]["eventId"] is None


@pytest.mark.django_db(transaction=True)
def test_push_during_a_demotion_is_refused(leader, coleader, meeting):
    _, response = run_interleaved(
        lambda: change_role(actor=leader, member_id=coleader.id, role="parent"),
        lambda: post_batch(coleader, [build_meeting_update(meeting, title="Derby")]),
    )

    assert response.status_code == 403
