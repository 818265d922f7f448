from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone
from django.utils.module_loading import import_string

from denlight.chat.groups import delete_group
from denlight.chat.services import block_user, unblock_user
from denlight.chat.tests.support import create_group, post_message
from denlight.deletion.accounts import delete_account
from denlight.households.member_dens import update_position
from denlight.notices.models import Notice, NoticeKind
from denlight.notifications.tasks import deliver_broadcasts
from tests.factories import EventFactory, MemberFactory, RsvpFactory
from tests.invalidation.phones import TRIGGERS, Phone, list_faults, observe_write
from tests.operations import OK, OPERATIONS, SCHEMA, build_case, send_case

WRITING_OPERATION_IDS = [
    operation_id
    for operation_id in OPERATIONS
    if SCHEMA.find_operation_by_id(operation_id).method != "get"
]
# The peer learns of a direct channel with its first message.
EXPECTED_FAULTS = {"openDirectChannel": ["chat was not invalidated"]}
# Rare operations that address the whole pack without working out who sees the change.
BROADCASTING_OPERATION_IDS = {
    "deleteGroup",
    "deleteMessage",
    "removePackLogo",
    "takeOverGroup",
    "updateProfile",
}


def send_operation(scenario, operation_id):
    """The caller has the lowest role for which the operation writes something."""
    caller = "parent" if OPERATIONS[operation_id].expected_statuses.parent == OK else "leader"
    if operation_id == "joinPack":
        caller = "other_pack_leader"
    response = send_case(build_case(scenario, operation_id), scenario.users_by_caller[caller])
    assert response.status_code < 300, operation_id


def observe_operations(scenario, phones):
    return {
        operation_id: observe_write(phones, partial(send_operation, scenario, operation_id))[1]
        for operation_id in WRITING_OPERATION_IDS
    }


def test_every_operation_invalidates_the_bodies_that_it_changes(scenario):
    # No reader is a caller, whose phone learns of the change from the response.
    readers = [
        MemberFactory(pack=scenario.pack, role="coleader"),
        MemberFactory(pack=scenario.pack, household=scenario.parent.household),
        scenario.other_parent,
    ]
    phones = [Phone(reader, ["calendar", *TRIGGERS]) for reader in readers]

    outcomes_by_operation = observe_operations(scenario, phones)

    assert {
        operation_id: faults
        for operation_id, outcomes in outcomes_by_operation.items()
        if (faults := list_faults(outcomes))
    } == EXPECTED_FAULTS


def test_no_operation_invalidates_a_family_that_it_leaves_unchanged(scenario):
    phone = Phone(MemberFactory(pack=scenario.pack), TRIGGERS)

    outcomes_by_operation = observe_operations(scenario, [phone])

    assert {
        operation_id
        for operation_id, [outcome] in outcomes_by_operation.items()
        if outcome.triggers & set().union(*TRIGGERS.values()) and not outcome.changed_bodies
    } == BROADCASTING_OPERATION_IDS


def test_rsvp_makes_a_leader_fetch_only_the_responses(scenario):
    phones = [Phone(scenario.leader, [])]

    _, [outcome] = observe_write(phones, partial(send_operation, scenario, "saveOwnRsvp"))

    assert outcome.triggers == {"responses"}


def test_title_of_a_leader_reaches_the_chat_of_a_parent(leader, parent):
    write = partial(
        update_position, actor=leader, member_id=leader.id, title="Cubmaster", led_den_ids=[]
    )

    _, [outcome] = observe_write([Phone(parent, ["chat"])], write)

    assert (outcome.changed_bodies, outcome.triggers) == ({"chat"}, {"channels"})


@pytest.mark.parametrize("change_block", [block_user, unblock_user])
def test_block_change_reaches_the_other_phones_of_its_user(change_block, leader, parent):
    write = partial(change_block, user=parent.user, blocked_user_id=leader.user_id)

    _, [outcome] = observe_write([Phone(parent, [])], write)

    assert "channels" in outcome.triggers


@pytest.fixture
def group_with_notification(coleader, parent):
    group = create_group(coleader, parent)
    post_message(coleader, group)
    deliver_broadcasts()
    return group


def test_group_deletion_invalidates_notifications(coleader, group_with_notification, parent):
    group = group_with_notification
    write = partial(delete_group, user=coleader.user, pack_id=group.pack_id, channel_id=group.id)

    _, [outcome] = observe_write([Phone(parent, [])], write)

    assert "notification:update" in outcome.triggers


def test_account_deletion_invalidates_notifications(coleader, group_with_notification, parent):
    _, [outcome] = observe_write([Phone(parent, [])], partial(delete_account, user=coleader.user))

    assert "notification:update" in outcome.triggers


def test_every_periodic_task_invalidates_the_bodies_that_it_changes(scenario, settings):
    event = EventFactory(pack=scenario.pack, start=timezone.now() - timedelta(days=300))
    RsvpFactory(event=event, household=scenario.parent.household, question_answer="Peanuts")
    Notice.objects.create(pack=scenario.pack, event=event, kind=NoticeKind.NEW_TIME)
    phones = [Phone(member, TRIGGERS) for member in (scenario.leader, scenario.parent)]

    outcomes = [
        outcome
        for entry in settings.CELERY_BEAT_SCHEDULE.values()
        for outcome in observe_write(phones, import_string(entry["task"]))[1]
    ]

    assert any(outcome.changed_bodies for outcome in outcomes)
    assert list_faults(outcomes) == []
