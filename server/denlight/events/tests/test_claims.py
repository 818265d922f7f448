from concurrent.futures import ThreadPoolExecutor, wait

import pytest
from django.db import connection, transaction

from tests.clients import build_change, create_client, push_changes
from tests.factories import MemberFactory, SignupClaimFactory


@pytest.fixture
def sheet(pack):
    """A sheet with a cap of 2 and one claim."""
    return SignupClaimFactory(sheet__pack=pack, sheet__cap=2).sheet


def post_claim(member, sheet):
    return create_client(member.user).post(f"/sheets/{sheet.id}/claim").status_code


def push_cap(member, sheet, cap):
    return push_changes(
        member, build_change("update", "signupSheet", sheet.id, values={"cap": cap})
    )


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_locks"
            " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.fetchone() is not None


def run_interleaved(first_request, second_request):
    """Leaves `first_request` uncommitted until `second_request` waits for a lock or finishes."""

    def run_second_request():
        try:
            return second_request()
        finally:
            connection.close()

    with ThreadPoolExecutor() as executor, transaction.atomic():
        first_result = first_request()
        second_future = executor.submit(run_second_request)
        while not (second_future.done() or is_blocking_another_connection()):
            wait([second_future], timeout=0.01)
    return first_result, second_future.result()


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
