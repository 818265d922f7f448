import json
from uuid import UUID

import pytest
from django.conf import settings
from django.db import connection, transaction
from django.db.migrations.executor import MigrationExecutor
from django.utils import timezone

from denlight.packs.migrations._den_names import derive_den_id, parse_den_name
from denlight.packs.program_year import get_program_year

# The app's migration is tested against the same file.
NAME_TABLE = json.loads((settings.BASE_DIR.parent / "test/fixtures/den-names-v1.json").read_text())
PACK_ID = UUID(NAME_TABLE["packId"])
WOLF_ID, BEAR_ID = (derive_den_id(PACK_ID, name) for name in ("Wolf", "Bear"))
PREVIOUS_MIGRATIONS = [
    ("event_notifications", "0001_initial"),
    ("events", "0002_rsvps_and_claims"),
    ("meetings", "0001_initial"),
    ("notifications", "0001_initial"),
    ("packs", "0002_logo_and_leaving"),
]
DEN_MIGRATIONS = [
    ("event_notifications", "0002_den_ids"),
    ("events", "0004_den_ids"),
    ("meetings", "0005_scout_den"),
    ("notifications", "0002_broadcast_pack"),
]


@pytest.fixture(scope="module")
def get_rows(django_db_setup, django_db_blocker):
    """Migrates a version 1 pack in a schema that is rolled back."""
    with django_db_blocker.unblock(), transaction.atomic(), connection.cursor() as cursor:
        cursor.execute("CREATE SCHEMA previous; SET LOCAL search_path TO previous")
        create_version_1_pack(apply_migrations(PREVIOUS_MIGRATIONS))
        connection.check_constraints()
        apps = apply_migrations(DEN_MIGRATIONS)
        yield lambda model_name: apps.get_model(model_name).objects
        transaction.set_rollback(True)


def apply_migrations(targets):
    executor = MigrationExecutor(connection)
    executor.migrate(targets)
    return executor.loader.project_state(targets).apps


def create_version_1_pack(apps):
    def create_row(model_name, **values):
        return apps.get_model(model_name).objects.create(**values)

    now = timezone.now()
    pack = create_row("packs.Pack", id=PACK_ID, time_zone="America/Chicago", revision=1)
    for join_code, den_lists in {"CHOSEN": [["Wolf"], ["Wolf", "Bear"], []], "ALL": [[]]}.items():
        household = create_row("packs.Household", pack=pack, join_code=join_code)
        for index, dens in enumerate(den_lists):
            user = create_row("accounts.User", username=f"{join_code}{index}")
            member = create_row(
                "packs.Member", pack=pack, user=user, household=household, dens=dens
            )
    record = {"pack": pack, "revision": 1}
    create_row("events.Event", start=now, end=now, dens=["wolves", "Bear"], **record)
    create_row("events.CalendarSource", last_imported_at=now, dens=["Wolf Den 7"], **record)
    create_row("meetings.Scout", first_name="Ava", den="Wolf", **record)
    create_row("meetings.Scout", first_name="Ben", den="", **record)
    create_row(
        "event_notifications.EventEdit", sender=member, due_at=now, changes=[{"dens": ["Bear"]}]
    )
    create_row("notifications.Broadcast", sender=member, recipient_ids=[])


@pytest.mark.parametrize("case", NAME_TABLE["cases"], ids=lambda case: case["name"])
def test_converts_a_version_1_name(case):
    assert parse_den_name(case["name"]) == (case["rankIndex"], case["label"])
    assert derive_den_id(PACK_ID, case["name"]) == UUID(case["id"])


def test_creates_one_den_for_each_name_with_its_current_rank(get_rows):
    year = get_program_year(get_rows("packs.Pack").get())

    dens = get_rows("packs.Den").values_list("kindergarten_year", "label")

    assert sorted(dens) == [(year - 3, ""), (year - 2, ""), (year - 2, "7")]


def test_gives_each_den_a_new_revision(get_rows):
    assert sorted(get_rows("packs.Den").values_list("revision", flat=True)) == [2, 3, 4]
    assert get_rows("packs.Pack").get().revision == 4


def test_household_has_the_dens_of_all_its_adults(get_rows):
    household = get_rows("packs.Household").get(join_code="CHOSEN", has_chosen_dens=True)

    assert dict(household.dens.values_list("den_id", "scout_count")) == {WOLF_ID: 1, BEAR_ID: 1}


def test_household_without_dens_has_not_chosen(get_rows):
    assert not get_rows("packs.Household").get(join_code="ALL").has_chosen_dens


def test_event_refers_to_its_dens(get_rows):
    assert get_rows("events.Event").get().den_ids == [WOLF_ID, BEAR_ID]


def test_scouts_refer_to_their_dens(get_rows):
    scouts = get_rows("meetings.Scout").values_list("first_name", "den_id")

    assert dict(scouts) == {"Ava": WOLF_ID, "Ben": None}


def test_pending_event_edit_refers_to_its_dens(get_rows):
    assert get_rows("event_notifications.EventEdit").get().changes == [{"den_ids": [str(BEAR_ID)]}]


def test_broadcast_belongs_to_its_senders_pack(get_rows):
    assert get_rows("notifications.Broadcast").get().pack_id == PACK_ID
