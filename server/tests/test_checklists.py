import pytest
from channels.db import database_sync_to_async
from django.utils import timezone

from denlight.checklists.models import Checklist, ChecklistColumn
from denlight.households.services import link_households
from denlight.notifications.tasks import deliver_broadcasts
from denlight.notifications.tests.support import fetch_notifications
from denlight.packs.realtime import PackTopic, publish_pack_change
from tests.clients import build_change, create_client, open_user_socket, post_batch, push_changes
from tests.factories import ChecklistColumnFactory, EventFactory, MemberFactory, RsvpFactory


@pytest.fixture
def column(pack):
    return ChecklistColumnFactory(pack=pack)


@pytest.fixture
def other_parent(pack):
    return MemberFactory(pack=pack)


def build_check(column, household_id):
    """The change of a phone that has seen no check in the column."""
    return build_change(
        "update",
        "checklistColumn",
        column.id,
        values={"checkedHouseholdIds": [str(household_id)]},
        baseValues={"checkedHouseholdIds": []},
    )


def list_items(member):
    feed = create_client(member.user).get(f"/packs/{member.pack_id}/feed").json()
    return [
        (item["name"], item["isChecked"])
        for checklist in feed["checklists"]
        for item in checklist["items"]
    ]


def post_reminder(leader, column):
    path = f"/packs/{leader.pack_id}/checklist-columns/{column.id}/reminders"
    return create_client(leader.user).post(path).json()


def test_family_sees_only_its_own_check(column, leader, parent, other_parent):
    push_changes(leader, build_check(column, parent.household_id))

    assert list_items(parent) == [("Fee", True)]
    assert list_items(other_parent) == [("Fee", False)]


def test_family_reads_the_label_for_families(pack, parent):
    ChecklistColumnFactory(pack=pack, family_label="Camp fee")

    assert list_items(parent) == [("Camp fee", False)]


def test_checks_of_two_leaders_are_united(column, leader, coleader, parent, other_parent):
    push_changes(leader, build_check(column, parent.household_id))

    push_changes(coleader, build_check(column, other_parent.household_id))

    assert list_items(parent) == list_items(other_parent) == [("Fee", True)]


def test_merged_household_has_the_checks_of_both(leader, pack, parent, other_parent):
    for name, member in [("Fee", parent), ("Form", other_parent)]:
        ChecklistColumnFactory(pack=pack, name=name, checked_household_ids=[member.household_id])

    link_households(actor=leader, member_id=parent.id, relative_id=other_parent.id)

    assert sorted(list_items(parent)) == [("Fee", True), ("Form", True)]


def test_queued_check_follows_two_merges(column, leader, coleader, parent, other_parent):
    queued_check = build_check(column, parent.household_id)
    link_households(actor=leader, member_id=parent.id, relative_id=coleader.id)
    link_households(actor=leader, member_id=coleader.id, relative_id=other_parent.id)

    push_changes(leader, queued_check)

    assert list_items(other_parent) == [("Fee", True)]


def test_drops_the_check_of_another_packs_household(column, leader, parent):
    household_ids = [str(MemberFactory().household_id), str(parent.household_id)]
    values = {"checklistId": column.checklist_id, "name": "Form"}

    push_changes(
        leader,
        build_change(
            "create", "checklistColumn", values={**values, "checkedHouseholdIds": household_ids}
        ),
    )

    assert ChecklistColumn.objects.get(name="Form").checked_household_ids == [parent.household_id]


def test_rejects_column_7(column, leader):
    values = {"checklistId": column.checklist_id, "name": "Form"}
    changes = [build_change("create", "checklistColumn", values=values) for _ in range(6)]

    [rejection] = post_batch(leader, changes).json()["rejections"]

    assert (rejection["index"], rejection["reason"]) == (5, "limit_exceeded")


def test_deleting_an_event_deletes_only_its_own_checklist(column, leader, pack):
    event = EventFactory(pack=pack)
    ChecklistColumnFactory(pack=pack, checklist__event=event)

    push_changes(leader, build_change("delete", "event", event.id))

    assert Checklist.objects.get() == column.checklist


@pytest.mark.django_db(transaction=True)
async def test_check_invalidates_only_its_households_feed(column, leader, parent, other_parent):
    sockets = [await open_user_socket(member.user) for member in (parent, other_parent)]

    await database_sync_to_async(push_changes)(leader, build_check(column, parent.household_id))
    await database_sync_to_async(publish_pack_change)(parent.pack_id, PackTopic.MEMBERS)

    first_frames = [await socket.receive_json_from(10) for socket in sockets]
    for socket in sockets:
        await socket.disconnect()
    assert [frame["payload"]["topics"] for frame in first_frames] == [["feed"], ["members"]]


def test_reminder_names_what_is_missing(leader, pack, parent):
    post_reminder(leader, ChecklistColumnFactory(pack=pack, family_label="Pack dues"))
    deliver_broadcasts()

    [notification] = fetch_notifications(parent)

    assert notification["title"] == "Still to hand in: Pack dues"


def test_reminder_skips_a_household_checked_before_a_merge(column, leader, parent, other_parent):
    push_changes(leader, build_check(column, parent.household_id))
    link_households(actor=leader, member_id=parent.id, relative_id=other_parent.id)

    assert post_reminder(leader, column) == {"householdCount": 0}


def test_reminder_for_an_event_reaches_only_those_who_are_going(leader, pack, parent):
    event = EventFactory(pack=pack)
    for answer in ("yes", "maybe", "no"):
        RsvpFactory(event=event, answer=answer)

    result = post_reminder(leader, ChecklistColumnFactory(pack=pack, checklist__event=event))

    assert result == {"householdCount": 1}


def test_rejects_a_second_reminder_within_an_hour(column, leader, coleader, parent):
    post_reminder(leader, column)

    assert post_reminder(coleader, column)["code"] == "recently_reminded"


def test_rejects_a_reminder_of_a_column_for_leaders(leader, pack):
    column = ChecklistColumnFactory(pack=pack, is_for_families=False)

    assert post_reminder(leader, column)["code"] == "column_private"


def test_rejects_a_reminder_for_a_canceled_event(leader, pack):
    event = EventFactory(pack=pack, canceled_at=timezone.now())

    result = post_reminder(leader, ChecklistColumnFactory(pack=pack, checklist__event=event))

    assert result["code"] == "event_canceled"
