"""The part of the feed that is equal for all members."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

import orjson

from denlight.checklists.models import Checklist, ChecklistColumn
from denlight.common.rows import Row, group_rows
from denlight.events.audience import index_claims
from denlight.events.models import Event, SignupClaim, SignupSheet
from denlight.events.revisions import BodyRevision
from denlight.events.shared_parts import SharedPart, render_fragment
from denlight.events.sheets import CLAIM_ROWS, count_claims
from denlight.feed.family_calendar import load_family_calendar
from denlight.feed.family_records import FAMILY_RECORDS
from denlight.feed.serializers import FeedSerializer
from denlight.notices.models import Notice
from denlight.notices.queries import list_event_notices
from denlight.packs.models import Den, Pack

FEED_FIELDS = FeedSerializer().fields


@dataclass(frozen=True)
class SharedEvent:
    den_ids: frozenset[UUID]
    # By the value of isForHousehold.
    bodies: dict[bool, orjson.Fragment]


@dataclass(frozen=True)
class SharedSheet:
    row: Row
    claims: list[Row]
    claimant_ids: frozenset[UUID | None]
    # For a member without a claim on it.
    body: orjson.Fragment


@dataclass(frozen=True)
class SharedFeed:
    rendered_lists: dict[str, orjson.Fragment]
    events_by_id: dict[str, SharedEvent]
    sheets: list[SharedSheet]
    claimed_event_ids: dict[UUID, list[str]]
    checklists: list[Row]


def serialize_list(name: str, rows: Iterable[Any]) -> list[Row]:
    """Serializes `rows` as the feed's list `name`."""
    body: list[Row] = FEED_FIELDS[name].to_representation(rows)
    return body


def _build_shared_feed(pack: Pack, revision: BodyRevision) -> SharedFeed:
    # Read before the events, so that a notice is never newer than the event that shows it.
    notices = list(list_event_notices(pack_id=pack.id))
    recent_events = Event.objects.filter(pack=pack, end__gte=revision.history_start)
    events, meetings = load_family_calendar(pack=pack, events=recent_events)
    dens = FAMILY_RECORDS[Den].filter(pack=pack).order_by("id")
    event_bodies = serialize_list("events", ({**row, "is_for_household": True} for row in events))
    sheets = _load_sheets(pack, revision)
    return SharedFeed(
        rendered_lists={
            "dens": _render_list("dens", dens),
            "meetings": _render_list("meetings", meetings),
            "notices": _render_list("notices", notices),
        },
        events_by_id={
            body["id"]: SharedEvent(frozenset(row["den_ids"]), _render_event(body))
            for row, body in zip(events, event_bodies, strict=True)
        },
        sheets=sheets,
        claimed_event_ids=index_claims(claim for sheet in sheets for claim in sheet.claims),
        checklists=_load_checklists(pack, revision),
    )


def _render_list(name: str, rows: Iterable[Any]) -> orjson.Fragment:
    return render_fragment(serialize_list(name, rows))


def _render_event(body: Row) -> dict[bool, orjson.Fragment]:
    return {value: render_fragment({**body, "isForHousehold": value}) for value in (False, True)}


def _load_sheets(pack: Pack, revision: BodyRevision) -> list[SharedSheet]:
    rows = FAMILY_RECORDS[SignupSheet].filter(pack=pack, event__end__gte=revision.history_start)
    claims_by_sheet_id = group_rows(CLAIM_ROWS.filter(sheet__pack=pack), "sheet_id")
    sheets = []
    for row in rows.order_by("id"):
        claims = claims_by_sheet_id[row["id"]]
        claimant_ids = frozenset(claim["user_id"] for claim in claims)
        body = render_fragment(serialize_sheet(row, claims, user_id=None))
        sheets.append(SharedSheet(row, claims, claimant_ids, body))
    return sheets


def serialize_sheet(row: Row, claims: list[Row], *, user_id: UUID | None) -> Row:
    [body] = serialize_list("sheets", [count_claims(sheet=row, claims=claims, user_id=user_id)])
    return body


def _load_checklists(pack: Pack, revision: BodyRevision) -> list[Row]:
    checklists = FAMILY_RECORDS[Checklist].filter(pack=pack).order_by("id")
    columns = FAMILY_RECORDS[ChecklistColumn].filter(pack=pack).order_by("order", "id")
    columns_by_checklist_id = group_rows(columns, "checklist_id")
    return [
        {**checklist, "columns": columns_by_checklist_id[checklist["id"]]}
        for checklist in checklists.exclude(event__end__lt=revision.history_start)
    ]


SHARED_FEED = SharedPart(_build_shared_feed, (Notice, SignupClaim))
