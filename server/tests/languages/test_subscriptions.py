import pytest
from django.utils import timezone

from denlight.feed.services import ensure_calendar_link
from denlight.profiles.services import change_language
from tests.factories import EventFactory, HouseholdProfileFactory


@pytest.fixture(autouse=True)
def canceled_event(pack):
    return EventFactory(pack=pack, title="Hike", canceled_at=timezone.now())


def test_change_of_language_replaces_the_cached_calendar(client, parent):
    path = f"/calendars/{ensure_calendar_link(member=parent).token}/pack.ics"
    etag = client.get(path)["ETag"]

    change_language(user=parent.user, language="es")

    assert "SUMMARY:Cancelado: Hike" in client.get(path, headers={"If-None-Match": etag}).text


def test_household_calendar_is_in_the_households_language(client, pack):
    profile = HouseholdProfileFactory(household__pack=pack, language="es")

    response = client.get(f"/families/{profile.page_token}/events.ics")

    assert "SUMMARY:Cancelado: Hike" in response.text
