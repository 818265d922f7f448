import re
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from denlight.events.responses import RESPONSE_CONTEXT
from denlight.events.revisions import (
    HISTORY_PERIOD,
    HOUSEHOLD_ROWS,
    RESPONSE_REVISION,
    RESPONSE_ROWS,
)
from denlight.events.rsvp_lists import RSVP_LIST_QUERY
from denlight.feed.family_records import FAMILY_RECORDS
from denlight.feed.member_feed import FEED_REVISION, FEED_ROWS, HOUSEHOLD_RELATIONS
from denlight.feed.services import ensure_calendar_link
from denlight.feed.shared_feed import SHARED_FEED
from tests.clients import build_change, create_client, push_changes
from tests.factories import (
    EventFactory,
    MemberFactory,
    RsvpFactory,
    SignupClaimFactory,
    SignupSheetFactory,
)
from tests.operations import roll_back_writes

ROWS_BY_RESOURCE = {
    "feed": FEED_ROWS,
    "responses": RESPONSE_ROWS,
    "pack.ics": {},
    "dens.ics": HOUSEHOLD_ROWS,
    "events.ics": HOUSEHOLD_ROWS,
}


@pytest.fixture
def get_resource(scenario):
    client = create_client(scenario.leader.user)
    calendar_directory = f"/calendars/{ensure_calendar_link(member=scenario.leader).token}"
    directories = {
        "pack.ics": calendar_directory,
        "dens.ics": calendar_directory,
        "events.ics": f"/families/{scenario.household_profile.page_token}",
    }

    def get_resource(name, etag=""):
        directory = directories.get(name, f"/packs/{scenario.pack.id}")
        return client.get(f"{directory}/{name}", headers={"If-None-Match": etag})

    return get_resource


def get_etags(get_resource):
    return {name: get_resource(name)["ETag"] for name in ROWS_BY_RESOURCE}


def get_statuses(get_resource, etags):
    return {get_resource(name, etag).status_code for name, etag in etags.items()}


def rename_event(scenario, title):
    change = build_change("update", "event", scenario.event.id, values={"title": title})
    push_changes(scenario.leader, change)


def list_unversioned_tables(get_resource, name):
    """Returns the tables that the body reads and its revision does not cover."""
    with CaptureQueriesContext(connection) as queries:
        get_resource(name)
    # The first query of a calendar file, and the first two of the others, authorize the request.
    return list_other_tables(queries[1 if name.endswith(".ics") else 2 :], ROWS_BY_RESOURCE[name])


def list_other_tables(queries, models):
    """Returns the tables that `queries` read, other than those of `models` and FAMILY_RECORDS."""
    sql = " ".join(query["sql"] for query in queries)
    known_tables = {model._meta.db_table for model in [*FAMILY_RECORDS, *models]}
    return set(re.findall(r'(?:FROM|JOIN) "(\w+)"', sql)) - known_tables


def test_304_takes_at_most_three_queries(django_assert_max_num_queries, get_resource):
    for name, etag in get_etags(get_resource).items():
        with django_assert_max_num_queries(3):
            assert get_resource(name, etag).status_code == 304


@pytest.mark.parametrize("name", ["feed", "responses"])
def test_repeated_200_takes_three_queries(django_assert_num_queries, get_resource, name):
    expected_body = get_resource(name).content

    with django_assert_num_queries(3):
        assert get_resource(name).content == expected_body


def test_revision_covers_every_table_that_its_body_reads(get_resource):
    tables = {name: list_unversioned_tables(get_resource, name) for name in ROWS_BY_RESOURCE}

    assert tables == {name: set() for name in ROWS_BY_RESOURCE}


@pytest.mark.parametrize(
    ("part", "query"),
    [
        (HOUSEHOLD_RELATIONS, FEED_REVISION),
        (RESPONSE_CONTEXT, RESPONSE_REVISION),
        (SHARED_FEED, FEED_REVISION),
    ],
)
def test_cache_key_covers_every_table_that_its_part_reads(part, query, scenario):
    revision = query.load_member_revision(scenario.leader)

    with CaptureQueriesContext(connection) as queries:
        part.build_value(scenario.pack, revision)

    assert list_other_tables(queries, part.models) == set()


def test_rsvp_adds_a_cached_household_to_an_audience(bear_den, leader, wolf_den):
    household = MemberFactory(pack=leader.pack, dens=[wolf_den]).household
    event = EventFactory(pack=leader.pack, den_ids=[bear_den.id])
    client = create_client(leader.user)
    path = f"/packs/{leader.pack_id}/responses"
    client.get(path)

    RsvpFactory(event=event, household=household)

    assert str(household.id) in client.get(path).json()["audiences"][0]["householdIds"]


def test_changed_rsvp_moves_behind_the_cached_ones(coleader, leader):
    event = EventFactory(pack=leader.pack)
    RsvpFactory(event=event, household=leader.household)
    RsvpFactory(event=event, household=coleader.household)
    client = create_client(leader.user)
    path = f"/packs/{leader.pack_id}/responses"
    client.get(path)

    client.put(
        f"/events/{event.id}/rsvp", {"answer": "no", "adults": 0, "scouts": 0, "siblingCount": 0}
    )

    assert [(rsvp["householdId"], rsvp["answer"]) for rsvp in client.get(path).json()["rsvps"]] == [
        (str(coleader.household_id), "yes"),
        (str(leader.household_id), "no"),
    ]


def test_rsvp_reloads_only_its_households_list(leader, parent):
    RsvpFactory(event__pack=leader.pack, household=leader.household)
    client = create_client(leader.user)
    path = f"/packs/{leader.pack_id}/responses"
    client.get(path)
    RsvpFactory(event__pack=leader.pack, household=parent.household)

    with CaptureQueriesContext(connection) as queries:
        client.get(path)

    assert re.findall(r"\b\w{32}\b", queries[-1]["sql"]) == [parent.household_id.hex]


def test_cached_rsvp_returns_with_its_event(leader):
    event = EventFactory(pack=leader.pack, start=timezone.now() - 2 * HISTORY_PERIOD)
    RsvpFactory(event=event, household=leader.household)
    client = create_client(leader.user)
    path = f"/packs/{leader.pack_id}/feed"
    client.get(path)

    values = {"start": timezone.now().isoformat(), "end": timezone.now().isoformat()}
    push_changes(leader, build_change("update", "event", event.id, values=values))

    assert [rsvp["eventId"] for rsvp in client.get(path).json()["rsvps"]] == [str(event.id)]


def test_etag_changes_when_events_leave_the_history(get_resource, monkeypatch):
    etags = get_etags(get_resource)

    later_time = timezone.now() + HISTORY_PERIOD + timedelta(days=10)
    monkeypatch.setattr(timezone, "now", lambda: later_time)

    assert get_statuses(get_resource, etags) == {200}
    assert get_resource("feed").json()["events"] == []


def test_etag_changes_with_the_server_version(get_resource, settings):
    etags = get_etags(get_resource)

    settings.SOURCE_DIGEST = "another version"

    assert get_statuses(get_resource, etags) == {200}


def test_restored_database_does_not_reuse_an_etag(get_resource, scenario):
    with roll_back_writes():
        rename_event(scenario, "Lost in the restore")
        lost_etags = get_etags(get_resource)

    rename_event(scenario, "Saved after the restore")

    assert get_statuses(get_resource, lost_etags) == {200}


def test_another_members_etag_does_not_match(get_resource, scenario):
    etag = create_client(scenario.parent.user).get(f"/packs/{scenario.pack.id}/feed")["ETag"]

    assert get_resource("feed", etag).status_code == 200


def commit_concurrently(write):
    def run_write():
        with closing(connection):
            return write()

    with ThreadPoolExecutor() as executor:
        return executor.submit(run_write).result()


def test_spot_that_is_held_only_during_a_request_is_not_cached(parent, transactional_db):
    sheet = SignupSheetFactory(pack=parent.pack)
    client = create_client(parent.user)
    path = f"/packs/{parent.pack_id}/feed"

    def hold_spot_during_query(execute, sql, *arguments):
        if 'FROM "events_signupclaim"' not in sql:
            return execute(sql, *arguments)
        claim = commit_concurrently(lambda: SignupClaimFactory(sheet=sheet, user=parent.user))
        result = execute(sql, *arguments)
        commit_concurrently(claim.delete)
        return result

    with connection.execute_wrapper(hold_spot_during_query):
        client.get(path)

    assert client.get(path).json()["sheets"][0]["claimCount"] == 0


def test_rsvp_that_exists_only_during_a_request_is_not_cached(parent, transactional_db):
    event, other_event = EventFactory.create_batch(2, pack=parent.pack)
    client = create_client(parent.user)
    path = f"/packs/{parent.pack_id}/feed"
    client.get(path)
    RsvpFactory(event=event, household=parent.household)

    def add_rsvp_during_query(execute, sql, *arguments):
        if sql != RSVP_LIST_QUERY.execute_sql:
            return execute(sql, *arguments)
        rsvp = commit_concurrently(
            lambda: RsvpFactory(event=other_event, household=parent.household)
        )
        result = execute(sql, *arguments)
        commit_concurrently(rsvp.delete)
        return result

    with connection.execute_wrapper(add_rsvp_during_query):
        client.get(path)

    assert len(client.get(path).json()["rsvps"]) == 1


def test_push_during_a_request_is_not_cached_under_the_previous_revision(leader, transactional_db):
    event = EventFactory(pack=leader.pack, title="In the backup")
    client = create_client(leader.user)
    path = f"/packs/{leader.pack_id}/feed"
    change = build_change("update", "event", event.id, values={"title": "Lost in the restore"})

    def push_before_the_snapshot(execute, sql, *arguments):
        if sql.startswith("SET TRANSACTION"):
            commit_concurrently(lambda: push_changes(leader, change))
        return execute(sql, *arguments)

    with connection.execute_wrapper(push_before_the_snapshot):
        assert client.get(path).json()["events"][0]["title"] == "Lost in the restore"
    # Both instances still have the values from before the push.
    event.save()
    leader.pack.save()

    assert client.get(path).json()["events"][0]["title"] == "In the backup"
