"""Compares what phones read before and after a write with the socket events that they receive."""

import json
import re
from collections import defaultdict
from dataclasses import dataclass

from channels.layers import get_channel_layer
from django.test import TestCase

from denlight.events.shared_parts import PART_CACHE
from denlight.feed.services import ensure_calendar_link
from denlight.packs.realtime import load_socket_groups
from tests.clients import create_client
from tests.operations import roll_back_writes

# The topics and events on which the app fetches each resource again.
TRIGGERS = {
    "feed": {"feed", "members"},
    "responses": {"feed", "members", "responses"},
    "memberships": {"members"},
    "members": {"members"},
    "chat": {"channel:update", "channels", "members", "message:new"},
    "notice-board": {"members", "notice_board"},
    "notices": {"members", "notices"},
    "notifications": {"notification:new", "notification:update"},
}
LEADER_RESOURCES = {"members", "notices", "responses"}
# These lines of a calendar file change while the event that they belong to does not.
VERSION_LINES = re.compile(r"^(DTSTAMP|SEQUENCE):.*", re.MULTILINE)


class RecordingChannelLayer:
    def __init__(self):
        self.triggers_by_group = defaultdict(set)

    async def group_send(self, group, batch):
        for delivery in batch["deliveries"]:
            if "frame" in delivery["message"]:
                frame = json.loads(delivery["message"]["frame"])
                triggers = frame["payload"].get("topics", [frame["event"]])
                for recipient_group in delivery["groups"]:
                    self.triggers_by_group[recipient_group].update(triggers)


@dataclass
class Outcome:
    """What one write did to one phone."""

    triggers: set[str]
    changed_bodies: set[str]
    changed_etags: set[str]
    # The resources for which the phone would get 304 although the body changed.
    stale_etags: set[str]

    def list_faults(self):
        uninvalidated = {
            name
            for name in self.changed_bodies & TRIGGERS.keys()
            if self.triggers.isdisjoint(TRIGGERS[name])
        }
        # The app also fetches the notifications when it receives changed memberships.
        if "memberships" in self.changed_bodies:
            uninvalidated.discard("notifications")
        return [
            *(f"{name} kept its ETag" for name in sorted(self.stale_etags)),
            *(f"{name} was not invalidated" for name in sorted(uninvalidated)),
        ]


class Phone:
    def __init__(self, member, resources):
        token = ensure_calendar_link(member=member).token
        paths = {
            "calendar": f"/calendars/{token}/dens.ics",
            "memberships": "/packs",
            "notifications": "/notifications",
        }
        self.paths = {
            name: paths.get(name, f"/packs/{member.pack_id}/{name}")
            for name in resources
            if member.is_leading or name not in LEADER_RESOURCES
        }
        self.client = create_client(member.user)
        self.groups = load_socket_groups(member.user_id)
        self.bodies, self.etags = self._read_resources()

    def get_outcome(self):
        bodies, etags = self._read_resources()
        changed_bodies = {name for name in bodies if bodies[name] != self.bodies[name]}
        changed_etags = {name for name in etags if etags[name] != self.etags[name]}
        triggers_by_group = get_channel_layer().triggers_by_group
        return Outcome(
            triggers=set().union(*(triggers_by_group[group] for group in self.groups)),
            changed_bodies=changed_bodies,
            changed_etags=changed_etags,
            stale_etags={name for name in changed_bodies - changed_etags if etags[name]},
        )

    def _read_resources(self):
        responses = {name: self.client.get(path) for name, path in self.paths.items()}
        return (
            {name: VERSION_LINES.sub("", response.text) for name, response in responses.items()},
            {name: response.get("ETag") for name, response in responses.items()},
        )


def observe_write(phones, write):
    """Calls `write`, and rolls it back. Returns its result, and each phone's outcome."""
    get_channel_layer().triggers_by_group.clear()
    with roll_back_writes():
        with TestCase.captureOnCommitCallbacks(execute=True):
            result = write()
        # A cached body would hide a change that its revision missed.
        PART_CACHE.clear()
        return result, [phone.get_outcome() for phone in phones]


def list_faults(outcomes):
    return [fault for outcome in outcomes for fault in outcome.list_faults()]
