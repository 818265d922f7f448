import icalendar
from django.test import Client
from django.utils import timezone

from tests.clients import create_client
from tests.factories import EventFactory, MemberFactory, RsvpFactory, UserFactory


def ensure_link(member):
    return create_client(member.user).put(f"/packs/{member.pack_id}/calendar-link").json()


def replace_link(member):
    return create_client(member.user).post(f"/packs/{member.pack_id}/calendar-link/replace").json()


def download_calendar(url):
    return Client().get(url, headers={"Accept": "text/calendar"})


def download_events(member, url_field="packUrl"):
    response = download_calendar(ensure_link(member)[url_field])
    return icalendar.Calendar.from_ical(response.content).events


def test_link_serves_the_packs_events_without_a_session(parent, pack):
    event = EventFactory(pack=pack)
    EventFactory(title="Event of another pack")

    [component] = download_events(parent)

    assert (component.uid, component.start, component.end) == (
        str(event.id),
        event.start,
        event.end,
    )


def test_leader_link_omits_leader_fields(leader, pack):
    EventFactory(pack=pack, family_details="Bring a mug", notes="Private", source_uid="Private")

    text = download_calendar(ensure_link(leader)["packUrl"]).text

    assert "Bring a mug" in text
    assert "Private" not in text


def test_canceled_event_stays_visible(parent, pack):
    EventFactory(pack=pack, canceled_at=timezone.now(), cancel_reason="Snow")

    [component] = download_events(parent)

    assert (component["status"], component["description"]) == ("CONFIRMED", "Snow")


def test_calendar_syntax_in_a_field_stays_text(parent, pack):
    location = "Gym; door 2, left\nEND:VEVENT\nBEGIN:VEVENT"
    EventFactory(pack=pack, location=location)

    assert [component["location"] for component in download_events(parent)] == [location]


def test_den_link_serves_the_events_that_are_for_the_household(pack, wolf_den, bear_den):
    parent = MemberFactory(pack=pack, dens=[wolf_den])
    answered_event = EventFactory(pack=pack, title="Answered", den_ids=[bear_den.id])
    RsvpFactory(event=answered_event, household=parent.household)
    EventFactory(pack=pack, title="Pack")
    EventFactory(pack=pack, title="Wolf", den_ids=[bear_den.id, wolf_den.id])
    EventFactory(pack=pack, title="Bear", den_ids=[bear_den.id])

    titles = {str(component["summary"]) for component in download_events(parent, "densUrl")}

    assert titles == {"Answered", "Pack", "Wolf"}


def test_replacing_disables_the_previous_link(parent):
    previous_url = ensure_link(parent)["packUrl"]

    new_url = replace_link(parent)["packUrl"]

    assert download_calendar(previous_url).status_code == 404
    assert download_calendar(new_url).status_code == 200


def test_link_of_a_removed_member_responds_with_404(parent):
    url = ensure_link(parent)["packUrl"]
    parent.removed_at = timezone.now()
    parent.save()

    assert download_calendar(url).status_code == 404


def test_non_member_gets_no_link(pack):
    assert create_client(UserFactory()).put(f"/packs/{pack.id}/calendar-link").status_code == 404


def test_query_count_is_independent_of_the_event_count(parent, pack, django_assert_num_queries):
    EventFactory.create_batch(5, pack=pack)
    url = ensure_link(parent)["packUrl"]

    with django_assert_num_queries(4):
        download_calendar(url)
