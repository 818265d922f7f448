from denlight.meetings.models import Block
from denlight.sync.tests.support import build_block_create, build_delete, build_update
from tests.clients import pull_changes, push_changes
from tests.factories import BlockFactory, EventFactory, MeetingFactory


def test_delete_leaves_tombstones_for_the_record_and_its_children(leader, meeting, block):
    push_changes(leader, build_delete(meeting, block.revision))

    deleted_ids = {tombstone["recordId"] for tombstone in pull_changes(leader)["tombstones"]}
    assert deleted_ids == {str(meeting.id), str(block.id)}


def test_conflicting_delete_keeps_every_child(leader, meeting, block):
    BlockFactory(meeting=meeting)

    assert push_changes(leader, build_delete(meeting, block.revision)) == {0: "delete_conflict"}
    assert Block.objects.count() == 2


def test_record_deleted_earlier_in_the_batch_cannot_be_referenced(leader, meeting, block):
    changes = [
        build_update(block, minutes=5),
        build_delete(meeting, block.revision),
        build_block_create(meeting),
    ]

    assert push_changes(leader, *changes) == {2: "parent_deleted"}


def test_delete_repeated_in_one_batch_is_applied_once(leader, block):
    assert push_changes(leader, build_delete(block), build_delete(block)) == {}


def test_restored_record_has_no_tombstone(leader, meeting, block):
    push_changes(leader, build_delete(block), build_block_create(meeting, block.id))

    assert pull_changes(leader)["tombstones"] == []


def test_deleting_an_event_gives_its_meeting_a_new_revision(leader, pack):
    event = EventFactory(pack=pack)
    meeting = MeetingFactory(pack=pack, event=event)

    push_changes(leader, build_delete(event))

    assert pull_changes(leader, meeting.revision)["records"]["meeting"][0]["eventId"] is None
