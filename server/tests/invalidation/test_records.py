"""Pushes an edit of every field of every record type, and a copy and a delete of each."""

from datetime import datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest
from rest_framework import serializers

from denlight.feed.family_records import FAMILY_RECORDS
from denlight.sync.record_types import RECORD_TYPES
from denlight.sync.records.base_serializers import RecordIdSetField, RecordReferenceField
from tests.clients import build_change, push_changes
from tests.family_fields import FAMILY_FIELDS
from tests.invalidation.phones import Outcome, Phone, list_faults, observe_write

# These make a private record visible.
REVEALING_FIELDS = ["is_for_families", "meeting", "published_at"]


def build_other_value(field, value, scenario):
    """Returns `value` itself for a nested serializer."""
    match field:
        case RecordReferenceField():
            other_rows = field.queryset.filter(pack=scenario.pack).exclude(id=value)
            return next((str(row.id) for row in other_rows.order_by("revision")), None)
        case serializers.ListField() if value:
            return []
        case RecordIdSetField():
            return [str(field.model.objects.filter(pack=scenario.pack).earliest("revision").id)]
        case serializers.ListField():
            return [build_other_value(field.child, None, scenario)]
        case serializers.BooleanField():
            return not value
        case serializers.ChoiceField():
            return next(choice for choice in field.choices if choice != value)
        case serializers.IntegerField():
            return (value or 0) + 1
        case serializers.DateTimeField():
            timestamp = datetime.fromisoformat(value or "2030-01-01T00:00Z")
            return (timestamp + timedelta(minutes=1)).isoformat()
        case serializers.DateField():
            return "2099-01-01"
        case serializers.UUIDField():
            return str(scenario.parent.household_id)
        case serializers.CharField():
            return "Z"
    return value


def list_changes(scenario, type_name, row):
    """Returns changes by the model field that they edit, or by their operation."""
    record_type = RECORD_TYPES[type_name]
    values = record_type.serializer_class(row).data
    updates = {
        field.source: build_change(
            "update",
            type_name,
            row.id,
            values={name: build_other_value(field, values[name], scenario)},
        )
        for name, field in record_type.fields.items()
        if name != "id"
    }
    return {
        **updates,
        "create": build_change("create", type_name, uuid4(), values=values),
        "delete": build_change("delete", type_name, row.id),
    }


def find_row(scenario, type_name, *, is_visible):
    record_type = RECORD_TYPES[type_name]
    rows = record_type.objects.filter(pack=scenario.pack).order_by("revision")
    visible_ids = FAMILY_RECORDS.get(record_type.model, rows.none()).values("id")
    return (rows.filter if is_visible else rows.exclude)(id__in=visible_ids).first()


@pytest.mark.parametrize("type_name", FAMILY_FIELDS)
def test_every_family_field_invalidates_the_bodies_that_it_changes(scenario, type_name):
    phones = [Phone(scenario.parent, ["calendar", "feed"]), Phone(scenario.leader, ["responses"])]
    changes = list_changes(scenario, type_name, find_row(scenario, type_name, is_visible=True))

    for name in ["create", "delete", *FAMILY_FIELDS[type_name]]:
        push = partial(push_changes, scenario.leader, changes[name])
        rejections, outcomes = observe_write(phones, push)

        assert list_faults(outcomes) == [], name
        assert bool(rejections) == ((type_name, name) == ("den", "delete")), name


def list_private_changes(scenario, type_name):
    changes = []
    if row := find_row(scenario, type_name, is_visible=True):
        visible_names = ["create", "delete", *FAMILY_FIELDS[type_name]]
        changes += omit_names(list_changes(scenario, type_name, row), visible_names)
    if row := find_row(scenario, type_name, is_visible=False):
        changes += omit_names(list_changes(scenario, type_name, row), REVEALING_FIELDS)
    return changes


def omit_names(changes, names):
    return [change for name, change in changes.items() if name not in names]


def test_no_private_change_reaches_a_parent(scenario):
    phones = [Phone(scenario.parent, ["calendar", "feed"])]

    for type_name in RECORD_TYPES:
        push = partial(push_changes, scenario.leader, *list_private_changes(scenario, type_name))
        _, [outcome] = observe_write(phones, push)

        assert (type_name, outcome) == (type_name, Outcome(set(), set(), set(), set()))
