"""Adds what concerns one member and its household to the shared part of the feed."""

from uuid import UUID

import orjson

from denlight.common.row_versions import RowConditions
from denlight.common.rows import Row
from denlight.events.audience import (
    AudienceHousehold,
    add_answers,
    build_household,
    is_event_for_household,
)
from denlight.events.household_relations import get_household_relations
from denlight.events.models import Rsvp, SignupClaim
from denlight.events.revisions import HOUSEHOLD_ROWS, IN_PACK, BodyRevision, RevisionQuery
from denlight.events.rsvp_lists import RenderedRsvp, load_rsvp_lists
from denlight.events.shared_parts import SharedPart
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
FEED_REVISION = RevisionQuery(FEED_ROWS)
HOUSEHOLD_RELATIONS = SharedPart(
    lambda pack, revision: get_household_relations(revision.household_id),
    tuple(HOUSEHOLD_ROWS.keys() - {Rsvp, SignupClaim}),
    revision_fields=("household_id",),
)


def render_feed(member: Member, revision: BodyRevision) -> bytes:
    """Renders the body that FeedSerializer describes."""
    shared_feed = SHARED_FEED.load_value(member.pack, revision)
    rsvp_lists = load_rsvp_lists(revision, event_ids=shared_feed.events_by_id)
    rsvps = rsvp_lists.get(str(member.household_id), [])
    relations = HOUSEHOLD_RELATIONS.load_value(member.pack, revision)
    household = add_answers(
        build_household(relations, shared_feed.claimed_event_ids),
        [(rsvp.event_id, rsvp.answer) for rsvp in rsvps],
    )
    checklists = [_mark_checks(checklist, household) for checklist in shared_feed.checklists]
    return orjson.dumps(
        {
            **shared_feed.rendered_lists,
            "events": _list_event_bodies(shared_feed.events_by_id, household),
            "sheets": [_build_sheet_body(sheet, member.user_id) for sheet in shared_feed.sheets],
            "checklists": serialize_list("checklists", checklists),
            "rsvps": [_build_rsvp_body(rsvp) for rsvp in rsvps],
        }
    )


def _list_event_bodies(
    events_by_id: dict[str, SharedEvent], household: AudienceHousehold
) -> list[orjson.Fragment]:
    return [
        event.bodies[
            is_event_for_household(event_id=id_, den_ids=event.den_ids, household=household)
        ]
        for id_, event in events_by_id.items()
    ]


def _build_sheet_body(sheet: SharedSheet, user_id: UUID) -> Row | orjson.Fragment:
    if user_id in sheet.claimant_ids:
        return serialize_sheet(sheet.row, sheet.claims, user_id=user_id)
    return sheet.body


def _build_rsvp_body(rsvp: RenderedRsvp) -> Row:
    body: Row = orjson.loads(rsvp.json_text)
    del body["householdId"]
    return body


def _mark_checks(checklist: Row, household: AudienceHousehold) -> Row:
    own_ids = {household.id, *household.merged_ids}
    items = [
        {**column, "is_checked": not own_ids.isdisjoint(column["checked_household_ids"])}
        for column in checklist["columns"]
    ]
    return {**checklist, "items": items}
