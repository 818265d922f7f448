from uuid import uuid4

from denlight.sync import pull
from tests.clients import create_client, pull_changes
from tests.factories import MeetingFactory


def test_pages_cover_every_row_once(leader, pack, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_SIZE", 2)
    meetings = MeetingFactory.create_batch(3, pack=pack)

    first_page = pull_changes(leader)
    last_page = pull_changes(leader, first_page["revision"])

    rows = first_page["records"]["meeting"] + last_page["records"]["meeting"]
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)
    assert sorted(row["id"] for row in rows) == sorted(str(meeting.id) for meeting in meetings)


def test_page_ends_with_the_row_that_reaches_the_byte_limit(leader, pack):
    MeetingFactory.create_batch(11, pack=pack, notes="x" * (pull.MAX_PAGE_BYTES // 8))

    first_page = pull_changes(leader)
    last_page = pull_changes(leader, first_page["revision"])

    assert [len(page["records"]["meeting"]) for page in (first_page, last_page)] == [8, 3]


def test_removed_member_is_told_that_the_membership_ended(leader, coleader):
    create_client(leader.user).delete(f"/packs/{leader.pack_id}/members/{coleader.id}")

    assert pull_changes(coleader)["code"] == "membership_ended"


def test_member_of_a_deleted_pack_is_told_that_the_membership_ended(leader, coleader):
    create_client(leader.user).delete(f"/packs/{leader.pack_id}")

    assert pull_changes(coleader)["code"] == "membership_ended"


def test_unknown_pack_is_not_reported_as_ended(leader):
    response = create_client(leader.user).get(f"/packs/{uuid4()}/changes?since=0")

    assert response.json()["code"] == "not_found"
