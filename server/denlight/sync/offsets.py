"""Converts offsets to their event's origin. src/domain/calendar/offsetOrigins.ts does the same."""

from dataclasses import replace

from denlight.events.models import Event
from denlight.events.schedule import calculate_offset_change
from denlight.packs.models import Pack
from denlight.sync.changes import Change, Values

OFFSET_FIELD = "startOffsetMinutes"


def rebase_offsets(changes: list[Change], pack: Pack) -> list[Change]:
    """Keeps the clock time of each offset whose event's `is_all_day` differs from `base_event`."""
    event_ids = {change.base_event.id for change in changes if change.base_event}
    events = Event.objects.filter(pack=pack).in_bulk(event_ids)

    def rebase_offset(change: Change) -> Change:
        base_event = change.base_event
        if base_event is None or base_event.id not in events:
            return change
        minutes = calculate_offset_change(base_event.times, events[base_event.id], pack)
        is_same_event = change.base_values.get("eventId") == change.values.get("eventId")
        return replace(
            change,
            values=_add_minutes(change.values, minutes),
            base_values=_add_minutes(change.base_values, minutes if is_same_event else 0),
        )

    return [rebase_offset(change) for change in changes]


def _add_minutes(unvalidated_values: Values, minutes: int) -> Values:
    offset = unvalidated_values.get(OFFSET_FIELD)
    if type(offset) is not int:
        return unvalidated_values
    return {**unvalidated_values, OFFSET_FIELD: offset + minutes}
