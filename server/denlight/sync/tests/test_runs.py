from uuid import uuid4

import pytest
from channels.db import database_sync_to_async

from tests.clients import build_change, open_user_socket, pull_changes, push_changes

START = "2027-01-20T00:30:00.000Z"
END = "2027-01-20T01:30:00.000Z"
BLOCK = {
    "id": str(uuid4()),
    "type": "activity",
    "title": "Relay ",
    "presenter": "",
    "minutes": 10,
    "addedMinutes": -2,
    "elapsedMs": 61_250,
    "isSkipped": False,
}
RUN_VALUES = {
    "runnerUserId": None,
    "runnerDeviceId": str(uuid4()),
    "clockOffsetMs": -1500,
    "plannedStartAt": START,
    "startedAt": START,
    "updatedAt": START,
    "endedAt": None,
    "isPaused": False,
    "currentBlockId": BLOCK["id"],
    "blocks": [BLOCK],
}


def build_run_create(meeting, **values):
    values = {**RUN_VALUES, "meetingId": meeting.id, **values}
    return build_change("create", "meetingRun", meeting.id, values=values)


def build_run_update(meeting, **values):
    return build_change(
        "update", "meetingRun", meeting.id, values=RUN_VALUES | values, baseValues=RUN_VALUES
    )


def test_pull_returns_the_pushed_values_unaltered(leader, meeting):
    push_changes(leader, build_run_create(meeting))

    assert pull_changes(leader)["records"]["meetingRun"] == [
        {**RUN_VALUES, "id": str(meeting.id), "meetingId": str(meeting.id)}
    ]


def test_second_run_of_a_meeting_conflicts(leader, meeting):
    push_changes(leader, build_run_create(meeting))

    rejections = push_changes(leader, build_run_create(meeting, runnerDeviceId=str(uuid4())))

    assert rejections == {0: "field_conflict"}


def test_concurrent_steps_conflict_even_in_different_fields(leader, meeting):
    push_changes(leader, build_run_create(meeting), build_run_update(meeting, isPaused=True))

    assert push_changes(leader, build_run_update(meeting, endedAt=END)) == {0: "field_conflict"}


def test_rejects_an_end_before_the_start(leader, meeting):
    create = build_run_create(meeting, startedAt=END, endedAt=START)

    assert push_changes(leader, create) == {0: "invalid"}


def test_rejects_block_101(leader, meeting):
    assert push_changes(leader, build_run_create(meeting, blocks=[BLOCK] * 101)) == {0: "invalid"}


@pytest.mark.django_db(transaction=True)
async def test_step_is_announced_only_to_leaders(leader, parent, meeting):
    leader_socket = await open_user_socket(leader.user)
    parent_socket = await open_user_socket(parent.user)

    await database_sync_to_async(push_changes)(leader, build_run_create(meeting))

    assert '"records"' in await leader_socket.receive_from(5)
    assert await parent_socket.receive_nothing(0.3)
    await leader_socket.disconnect()
    await parent_socket.disconnect()
