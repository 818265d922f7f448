"""Adds what concerns one member and its household to the shared part of the feed."""

from uuid import UUID

import orjson

from denlight.common.row_versions import RowConditions
from denlight.common.rows import Row
from denlight.events.audience import AudienceHousehold, is_event_for_household, load_household
from denlight.events.queries import RSVP_ROWS
from denlight.events.revisions import HOUSEHOLD_ROWS, IN_PACK, BodyRevision
from denlight.feed.shared_feed import (
    SHARED_FEED,
    SharedEvent,
    SharedSheet,
    serialize_list,
    serialize_sheet,
)
from denlight.notices.models import Notice
from denlight.packs.models import Member

FEED_ROWS: RowConditions = {**HOUSEHOLD_ROWS, Notice: f"{IN_PACK} AND message_id IS NULL"}


def render_feed(member: Member, revision: BodyRevision) -> bytes:
    """Renders the body that FeedSerializer describes."""
    shared_feed = SHARED_FEED.load_value(member.pack, revision)
    rsvps = list(
        RSVP_ROWS.filter(household_id=member.household_id, event__end__gte=revision.history_start)
    )
    household = load_household(
        member.household_id,
        rsvps=rsvps,
        claims=[claim for sheet in shared_feed.sheets for claim in sheet.claims],
    )
    checklists = [_mark_checks(checklist, household) for checklist in shared_feed.checklists]
    return orjson.dumps(
        {
            **shared_feed.rendered_lists,
            "events": [_build_event_body(event, household) for event in shared_feed.events],
            "sheets": [_build_sheet_body(sheet, member.user_id) for sheet in shared_feed.sheets],
            "checklists": serialize_list("checklists", checklists),
            "rsvps": rsvps,
        }
    )


def _build_event_body(event: SharedEvent, household: AudienceHousehold) -> Row:
    is_for_household = is_event_for_household(
        event_id=event.id, den_ids=event.den_ids, household=household
    )
    return {**event.body, "isForHousehold": is_for_household}


def _build_sheet_body(sheet: SharedSheet, user_id: UUID) -> Row:
    if any(claim["user_id"] == user_id for claim in sheet.claims):
        return serialize_sheet(sheet.row, sheet.claims, user_id=user_id)
    return sheet.body


def _mark_checks(checklist: Row, household: AudienceHousehold) -> Row:
    own_ids = {household.id, *household.merged_ids}
    items = [
        {**column, "is_checked": not own_ids.isdisjoint(column["checked_household_ids"])}
        for column in checklist["columns"]
    ]
    return {**checklist, "items": items}
