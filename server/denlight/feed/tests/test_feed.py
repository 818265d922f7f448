from datetime import UTC, datetime

import pytest
from django.utils import timezone

from tests.clients import create_client
from tests.factories import (
    BlockFactory,
    EventFactory,
    MeetingFactory,
    RsvpFactory,
    SignupClaimFactory,
)


def get_feed(member, **kwargs):
    return create_client(member.user).get(f"/packs/{member.pack_id}/feed", **kwargs)


def test_published_meeting_has_exactly_the_published_fields(parent, pack):
    event = EventFactory(pack=pack, start=datetime(2100, 1, 20, 0, 30, tzinfo=UTC))
    meeting = MeetingFactory(
        pack=pack, event=event, title="", notes="Private", published_at=timezone.now()
    )
    BlockFactory(meeting=meeting, notes="Private", presenter="Dana")

    assert get_feed(parent).json()["meetings"] == [
        {
            "id": str(meeting.id),
            "eventId": str(event.id),
            "title": "Pack night",
            "date": "2100-01-19",
            "startTime": "18:30",
            "blocks": [{"type": "activity", "title": "Relay", "minutes": 10}],
        }
    ]


def test_event_does_not_reveal_its_draft_meeting(parent, pack):
    meeting = MeetingFactory(pack=pack, event=EventFactory(pack=pack))

    assert str(meeting.id) not in get_feed(parent).text


def test_unchanged_feed_responds_with_304(parent):
    etag = get_feed(parent)["ETag"]

    assert get_feed(parent, headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize("event_count", [1, 10])
def test_second_member_reuses_the_shared_part(
    django_assert_num_queries, event_count, leader, pack, parent
):
    for event in EventFactory.create_batch(event_count, pack=pack):
        BlockFactory(meeting=MeetingFactory(pack=pack, event=event, published_at=timezone.now()))
        RsvpFactory(event=event, household=parent.household)
        SignupClaimFactory(sheet__pack=pack, sheet__event=event)
    client = create_client(parent.user)
    get_feed(leader)

    with django_assert_num_queries(5):
        client.get(f"/packs/{pack.id}/feed")
