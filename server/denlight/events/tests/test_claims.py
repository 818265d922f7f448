import pytest

from tests.clients import build_change, create_client, push_changes
from tests.concurrency import run_interleaved
from tests.factories import MemberFactory, SignupClaimFactory


@pytest.fixture
def sheet(pack):
    """A sheet with a cap of 2 and one claim."""
    return SignupClaimFactory(sheet__pack=pack, sheet__cap=2).sheet


def post_claim(member, sheet):
    return create_client(member.user).post(f"/sheets/{sheet.id}/claim").status_code


def delete_member(leader, member):
    path = f"/packs/{member.pack_id}/members/{member.id}"
    return create_client(leader.user).delete(path).status_code


def push_cap(member, sheet, cap):
    return push_changes(
        member, build_change("update", "signupSheet", sheet.id, values={"cap": cap})
    )


@pytest.mark.django_db(transaction=True)
def test_two_simultaneous_claims_cannot_both_take_the_last_spot(pack, parent, sheet):
    other_parent = MemberFactory(pack=pack)

    statuses = run_interleaved(
        lambda: post_claim(parent, sheet), lambda: post_claim(other_parent, sheet)
    )

    assert statuses == (200, 409)
    assert sheet.claims.count() == 2


@pytest.mark.django_db(transaction=True)
def test_retry_that_overlaps_its_own_claim_succeeds(parent, sheet):
    statuses = run_interleaved(lambda: post_claim(parent, sheet), lambda: post_claim(parent, sheet))

    assert statuses == (200, 200)


@pytest.mark.django_db(transaction=True)
def test_cap_cannot_go_below_a_simultaneous_claim(leader, parent, sheet):
    results = run_interleaved(lambda: post_claim(parent, sheet), lambda: push_cap(leader, sheet, 1))

    assert results == (200, {0: "cap_below_claims"})


@pytest.mark.django_db(transaction=True)
def test_claim_respects_a_simultaneously_lowered_cap(leader, parent, sheet):
    results = run_interleaved(lambda: push_cap(leader, sheet, 1), lambda: post_claim(parent, sheet))

    assert results == ({}, 409)


@pytest.mark.django_db(transaction=True)
def test_claim_during_a_removal_is_rejected(leader, parent, sheet):
    statuses = run_interleaved(
        lambda: delete_member(leader, parent), lambda: post_claim(parent, sheet)
    )

    assert statuses == (204, 404)


@pytest.mark.django_db(transaction=True)
def test_removal_releases_a_simultaneous_claim(leader, parent, sheet):
    run_interleaved(lambda: post_claim(parent, sheet), lambda: delete_member(leader, parent))

    assert not parent.user.claims.exists()
