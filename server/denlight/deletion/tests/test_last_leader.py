from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from functools import partial
from threading import Barrier, BrokenBarrierError

import pytest
from django.db import connection
from django.http import Http404

from denlight.common.errors import ApiError
from denlight.deletion.members import leave_pack, remove_member
from denlight.packs.members import change_role
from denlight.packs.models import Member, Role
from tests.factories import MemberFactory

BARRIER_TIMEOUT_SECONDS = 1
OPERATIONS = {
    "leave": lambda actor, other: leave_pack(member=actor),
    "step down": lambda actor, other: change_role(actor=actor, member_id=actor.id, role="parent"),
    "demote": lambda actor, other: change_role(actor=actor, member_id=other.id, role="parent"),
    "remove": lambda actor, other: remove_member(actor=actor, member_id=other.id),
}


def run_with_paused_update(barrier, operation, actor, other):
    """Pauses before updating a member, so that without the lock both callers pass the check."""

    def pause_update(execute, sql, *arguments):
        if sql.startswith('UPDATE "packs_member"'):
            with suppress(BrokenBarrierError):
                barrier.wait()
        return execute(sql, *arguments)

    try:
        with connection.execute_wrapper(pause_update), suppress(ApiError, Http404):
            operation(actor, other)
    finally:
        connection.close()


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("operation", OPERATIONS.values(), ids=OPERATIONS.keys())
def test_concurrent_requests_keep_one_leader(pack, operation):
    leaders = MemberFactory.create_batch(2, pack=pack, role=Role.LEADER)
    barrier = Barrier(2, timeout=BARRIER_TIMEOUT_SECONDS)
    run_operation = partial(run_with_paused_update, barrier, operation)

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(run_operation, leaders, reversed(leaders)))

    assert Member.active.filter(role=Role.LEADER).count() == 1
