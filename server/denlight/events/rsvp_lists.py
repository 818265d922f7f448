"""Caches each household's RSVPs under their row versions, so an RSVP reloads one household."""

import sys
from collections.abc import Container
from typing import NamedTuple
from uuid import UUID

import orjson

from denlight.common.prepared_query import PreparedQuery
from denlight.common.row_versions import DIGEST_SQL
from denlight.common.rows import Row
from denlight.common.transactions import SnapshotRequiredError
from denlight.events.models import Rsvp
from denlight.events.revisions import BodyRevision
from denlight.events.shared_parts import CACHE_CONDITION, PART_CACHE

# The keys are those of HouseholdRsvpSerializer. One statement reads the rows and their digest.
RSVP_LIST_QUERY = PreparedQuery(f"""
    SELECT
        household_id::text,
        {DIGEST_SQL},
        array_agg(date_part('epoch', answered_at) ORDER BY answered_at, id),
        json_agg(
            json_build_object(
                'answer', answer, 'adults', adults, 'scouts', scouts, 'siblingCount', sibling_count,
                'questionAnswer', question_answer, 'eventId', event_id, 'householdId', household_id
            )
            ORDER BY answered_at, id
        )
    FROM events_rsvp WHERE household_id = ANY(%(household_ids)s) GROUP BY household_id
""")


class RenderedRsvp(NamedTuple):
    answered_at_seconds: float
    event_id: str
    answer: str
    json_text: str


def load_rsvp_lists(
    revision: BodyRevision, *, event_ids: Container[str]
) -> dict[str, list[RenderedRsvp]]:
    """Maps each household id of `revision.rsvp_versions` to its RSVPs to `event_ids`, oldest
    first."""
    keys = {id_: (Rsvp, id_, version) for id_, version in revision.rsvp_versions.items()}
    with CACHE_CONDITION:
        rsvp_lists = {id_: PART_CACHE[key] for id_, key in keys.items() if key in PART_CACHE}
    if missing_ids := [UUID(id_) for id_ in keys if id_ not in rsvp_lists]:
        for id_, version, times, rows in RSVP_LIST_QUERY.fetch_rows(household_ids=missing_ids):
            if version == revision.rsvp_versions[id_]:
                rsvp_lists[id_] = list(map(_render_rsvp, times, rows))
                with CACHE_CONDITION:
                    PART_CACHE[keys[id_]] = rsvp_lists[id_]
    if len(rsvp_lists) < len(keys):
        raise SnapshotRequiredError("A household's RSVPs changed after the revision was read.")
    return {id_: [rsvp for rsvp in rsvp_lists[id_] if rsvp.event_id in event_ids] for id_ in keys}


def _render_rsvp(answered_at_seconds: float, row: Row) -> RenderedRsvp:
    return RenderedRsvp(
        answered_at_seconds=answered_at_seconds,
        event_id=sys.intern(row["eventId"]),
        answer=sys.intern(row["answer"]),
        json_text=orjson.dumps(row).decode(),
    )
