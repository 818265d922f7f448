import re
from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone

from denlight.common.translations.dates import format_date
from denlight.households.unregistered import replace_page, revoke_page
from denlight.packs.models import Pack
from denlight.packs.program_year import get_pack_date
from tests.factories import BlockFactory, EventFactory, HouseholdProfileFactory, MeetingFactory

MARKUP = "<marquee>"


@pytest.fixture
def profile(pack, wolf_den):
    return HouseholdProfileFactory(household__pack=pack, dens=[wolf_den])


@pytest.fixture
def page_path(profile):
    return f"/families/{profile.page_token}"


def create_evening_event(pack, **fields):
    event_date = get_pack_date(pack) + timedelta(days=7)
    start = datetime.combine(event_date, time(18, 30), ZoneInfo(pack.time_zone))
    return EventFactory(pack=pack, start=start, **fields)


def create_plan(event, *block_titles, title=""):
    meeting = MeetingFactory(pack=event.pack, event=event, published_at=timezone.now(), title=title)
    for block_title in block_titles:
        BlockFactory(meeting=meeting, title=block_title, minutes=10)


def format_unbroken_date(value, language):
    return format_date(value, "short", language).replace(" ", "\N{NO-BREAK SPACE}")


def list_titles(page):
    return re.findall("<h3>(.*)</h3>", page.text)


def test_lists_the_events_of_the_households_dens(client, pack, page_path, wolf_den, bear_den):
    EventFactory(pack=pack, title="Wolf hike", den_ids=[wolf_den.id])
    EventFactory(pack=pack, title="Bear hike", den_ids=[bear_den.id])

    assert list_titles(client.get(page_path)) == ["Wolf hike"]


def test_lists_an_all_day_event_until_its_day_ends(client, pack, page_path):
    today = datetime.combine(get_pack_date(pack), time(), UTC)
    for title, start in [("Yesterday", today - timedelta(days=1)), ("Today", today)]:
        end = start + timedelta(days=1)
        EventFactory(pack=pack, title=title, is_all_day=True, start=start, end=end)

    assert list_titles(client.get(page_path)) == ["Today"]


def test_shows_a_plans_times_in_the_packs_zone(client, pack, page_path):
    create_plan(create_evening_event(pack), "Opening", "Relay")

    assert "<dt>6:40\N{NO-BREAK SPACE}PM</dt><dd>Relay</dd>" in client.get(page_path).text


def test_shows_why_an_event_was_canceled(client, pack, page_path):
    EventFactory(pack=pack, canceled_at=timezone.now(), cancel_reason="Icy roads")

    assert "<strong>Canceled.</strong> Icy roads" in client.get(page_path).text


@pytest.mark.parametrize(
    ("language", "reply_by_days", "expected_text"),
    [
        ("en", 0, "Reply by {}"),
        ("en", 7, "Reply by {}"),
        ("en", 8, "Replies were due {}."),
        ("es", 3, "Responde a más tardar el {}"),
    ],
)
def test_shows_the_reply_by_date(client, pack, page_path, language, reply_by_days, expected_text):
    event = create_evening_event(pack, reply_by_days=reply_by_days)
    date_text = format_unbroken_date(event.start - timedelta(days=reply_by_days), language)

    assert expected_text.format(date_text) in client.get(page_path, {"lang": language}).text


def test_date_of_an_overnight_event_cannot_wrap(client, pack, page_path):
    event = create_evening_event(pack, end=timezone.now() + timedelta(days=9))

    assert format_unbroken_date(event.start, "en") in client.get(page_path).text


def test_canceled_event_has_no_reply_by_date(client, pack, page_path):
    create_evening_event(pack, canceled_at=timezone.now(), reply_by_days=3)

    assert "Reply by" not in client.get(page_path).text


def test_uses_the_households_language(client, pack):
    profile = HouseholdProfileFactory(household__pack=pack, language="es")
    create_evening_event(pack)

    page = client.get(f"/families/{profile.page_token}")

    assert '<html lang="es">' in page.text
    assert "6:30\N{NO-BREAK SPACE}p.m." in page.text


def test_escapes_markup_in_every_field(client, pack, page_path):
    Pack.objects.update(name=MARKUP, number=MARKUP)
    event = EventFactory(pack=pack, title=MARKUP, location=MARKUP, family_details=MARKUP)
    create_plan(event, MARKUP, title=f"Campfire {MARKUP}")
    EventFactory(pack=pack, canceled_at=timezone.now(), cancel_reason=MARKUP)

    page = client.get(page_path)

    assert "&lt;marquee&gt;" in page.text
    assert MARKUP not in page.text


@pytest.mark.parametrize(
    ("name", "expected_value"),
    [
        ("X-Robots-Tag", "noindex"),
        ("Referrer-Policy", "no-referrer"),
        ("Cache-Control", "no-store"),
    ],
)
def test_sends_privacy_header(client, page_path, name, expected_value):
    assert client.get(page_path)[name] == expected_value


@pytest.mark.parametrize("suffix", ["", "/events.ics"])
@pytest.mark.parametrize("change_page", [replace_page, revoke_page])
def test_previous_link_is_not_found(client, leader, profile, page_path, change_page, suffix):
    change_page(actor=leader, household_id=profile.household_id)

    assert client.get(page_path + suffix).status_code == 404


def test_revoked_page_can_be_replaced(client, leader, profile):
    revoke_page(actor=leader, household_id=profile.household_id)

    token = replace_page(actor=leader, household_id=profile.household_id).page_token

    assert client.get(f"/families/{token}").status_code == 200


def test_query_count_is_constant(client, django_assert_num_queries, pack, page_path):
    for event in EventFactory.create_batch(5, pack=pack):
        create_plan(event, "Relay")

    with django_assert_num_queries(7):
        client.get(page_path)


def test_example_proxy_logs_no_token(page_path, settings):
    configuration = (settings.BASE_DIR / "deploy/nginx.conf").read_text()
    [pattern] = re.findall(r'"~(.*)" \$first_segment;', configuration)

    match = re.match(pattern.replace("(?<", "(?P<"), page_path)

    assert match["first_segment"] == "/families"


def test_lists_a_packing_list_as_text(client, pack, page_path):
    EventFactory(pack=pack, packing_list=[MARKUP])

    assert "<li>&lt;marquee&gt;</li>" in client.get(page_path).text
