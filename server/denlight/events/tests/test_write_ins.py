from uuid import uuid4

import pytest
from django.utils import timezone

from denlight.events import claims
from denlight.events.models import Event, SignupSheet
from tests.clients import create_client
from tests.concurrency import run_interleaved
from tests.factories import HouseholdProfileFactory, SignupClaimFactory, SignupSheetFactory


@pytest.fixture
def sheet(pack):
    return SignupSheetFactory(pack=pack, cap=1)


def post_claim(member, sheet):
    return create_client(member.user).post(f"/sheets/{sheet.id}/claim").status_code


def post_write_in(leader, sheet, claim_id=None, **values):
    body = {"id": claim_id or uuid4(), **(values or {"helperName": "Grandpa Joe"})}
    return create_client(leader.user).post(f"/sheets/{sheet.id}/write-ins", body).status_code


def get_responses(leader):
    return create_client(leader.user).get(f"/packs/{leader.pack_id}/responses").json()


def list_helper_names(leader):
    return [claim["displayName"] for claim in get_responses(leader)["claims"]]


@pytest.mark.django_db(transaction=True)
def test_write_in_loses_the_last_spot_to_an_uncommitted_claim(leader, parent, sheet):
    statuses = run_interleaved(
        lambda: post_claim(parent, sheet), lambda: post_write_in(leader, sheet)
    )

    assert statuses == (200, 409)
    assert sheet.claims.count() == 1


@pytest.mark.django_db(transaction=True)
def test_claim_loses_the_last_spot_to_an_uncommitted_write_in(leader, parent, sheet):
    statuses = run_interleaved(
        lambda: post_write_in(leader, sheet), lambda: post_claim(parent, sheet)
    )

    assert statuses == (204, 409)
    assert sheet.claims.count() == 1


@pytest.mark.django_db(transaction=True)
def test_interleaving_overfills_the_sheet_without_its_lock(monkeypatch, leader, parent, sheet):
    monkeypatch.setattr(claims, "lock_sheet", lambda sheet_id: SignupSheet.objects.get(id=sheet_id))

    run_interleaved(lambda: post_claim(parent, sheet), lambda: post_write_in(leader, sheet))

    assert sheet.claims.count() == 2


def test_retry_updates_the_write_in(leader, sheet):
    claim_id = uuid4()
    post_write_in(leader, sheet, claim_id)

    assert post_write_in(leader, sheet, claim_id, helperName="Grandma Jo") == 204
    assert list_helper_names(leader) == ["Grandma Jo"]


def test_rejects_the_id_of_another_claim(leader, pack, sheet):
    claim = SignupClaimFactory(sheet__pack=pack)

    assert post_write_in(leader, sheet, claim.id) == 409


def test_unregistered_household_takes_one_spot_under_its_name(leader, pack):
    sheet = SignupSheetFactory(pack=pack, cap=2)
    profile = HouseholdProfileFactory(household__pack=pack)

    for _ in range(2):
        post_write_in(leader, sheet, householdId=profile.household_id)

    assert list_helper_names(leader) == [profile.name]


def test_spot_adds_the_household_to_the_events_audience(leader, sheet, wolf_den, bear_den):
    Event.objects.update(den_ids=[wolf_den.id])
    profile = HouseholdProfileFactory(household__pack=leader.pack, dens=[bear_den])

    post_write_in(leader, sheet, householdId=profile.household_id)

    assert str(profile.household_id) in get_responses(leader)["audiences"][0]["householdIds"]


def test_rejects_a_household_that_has_a_member(leader, parent, sheet):
    assert post_write_in(leader, sheet, householdId=parent.household_id) == 409


def test_household_of_another_pack_is_not_found(leader, sheet):
    assert post_write_in(leader, sheet, householdId=HouseholdProfileFactory().household_id) == 404


def test_rejects_a_request_that_names_no_helper(leader, sheet):
    assert post_write_in(leader, sheet, contribution="Chili") == 400


def test_rejects_a_canceled_event(leader, sheet):
    Event.objects.update(canceled_at=timezone.now())

    assert post_write_in(leader, sheet) == 409
