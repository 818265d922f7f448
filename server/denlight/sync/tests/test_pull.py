from django.core.management import call_command

from denlight.sync import pull
from tests.clients import pull_changes
from tests.factories import MeetingFactory


def test_pages_cover_every_row_once(leader, pack, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_SIZE", 2)
    meetings = MeetingFactory.create_batch(3, pack=pack)

    first_page = pull_changes(leader)
    last_page = pull_changes(leader, first_page["revision"])

    rows = first_page["records"]["meeting"] + last_page["records"]["meeting"]
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)
    assert sorted(row["id"] for row in rows) == sorted(str(meeting.id) for meeting in meetings)


def test_reset_command_changes_the_sync_epoch(leader):
    previous_epoch = pull_changes(leader)["syncEpoch"]

    call_command("reset_sync_epochs")

    assert pull_changes(leader)["syncEpoch"] != previous_epoch
