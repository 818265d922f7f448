"""Changes private fields of every type, and expects no change in what a parent reads."""

from datetime import UTC, date, datetime, time
from uuid import uuid4

from django.contrib.postgres.fields import ArrayField
from django.db import connection, transaction

from denlight.events.shared_parts import PART_CACHE
from denlight.sync.record_types import RECORD_TYPES
from tests.clients import create_client
from tests.family_fields import FAMILY_FIELDS, list_private_fields
from tests.operations import OPERATIONS, SCHEMA, build_case, send_case

# No row of the scenario has these values. A field of another type raises KeyError.
UNUSED_VALUES = {
    "BigIntegerField": 99,
    "CharField": "~",
    "DateField": date(1999, 9, 9),
    "DateTimeField": datetime(1999, 9, 9, tzinfo=UTC),
    "ForeignKey": uuid4(),
    "IntegerField": 99,
    "JSONField": ["~"],
    "OneToOneField": uuid4(),
    "PositiveIntegerField": 99,
    "PositiveSmallIntegerField": 99,
    "TextField": "~",
    "TimeField": time(9, 9),
    "UUIDField": uuid4(),
}


def build_other_value(field, row):
    if isinstance(field, ArrayField):
        return [UNUSED_VALUES[field.base_field.get_internal_type()]]
    if field.get_internal_type() == "BooleanField":
        return not getattr(row, field.attname)
    return UNUSED_VALUES[field.get_internal_type()]


def change_private_fields(record_type):
    rows = RECORD_TYPES[record_type].objects.all()
    assert rows, f"The scenario has no {record_type}."
    # PostgreSQL cannot alter a table that has pending foreign key checks.
    connection.check_constraints()
    with connection.schema_editor() as editor:
        for constraint in rows.model._meta.constraints:
            editor.remove_constraint(rows.model, constraint)
    fields = list_private_fields(record_type)
    for row in rows:
        values = {field.attname: build_other_value(field, row) for field in fields}
        rows.filter(id=row.id).update(**values)


def read_as_parent(scenario):
    PART_CACHE.clear()
    client = create_client(scenario.parent.user)
    link = client.put(f"/packs/{scenario.pack.id}/calendar-link").json()
    calendar_lines = client.get(link["packUrl"]).text.splitlines()
    return {
        # DTSTAMP is the time of the request.
        "calendar": [line for line in calendar_lines if not line.startswith("DTSTAMP")],
        **{
            operation_id: send_case(build_case(scenario, operation_id), scenario.parent.user).text
            for operation_id in OPERATIONS
            if SCHEMA.find_operation_by_id(operation_id).method == "get"
        },
    }


def list_leaking_record_types(scenario):
    expected_responses = read_as_parent(scenario)
    leaking_types = []
    for record_type in RECORD_TYPES:
        with transaction.atomic():
            change_private_fields(record_type)
            if read_as_parent(scenario) != expected_responses:
                leaking_types.append(record_type)
            transaction.set_rollback(True)
    return leaking_types


def test_private_fields_do_not_affect_what_a_parent_reads(scenario):
    assert list_leaking_record_types(scenario) == []


def test_detects_a_number_that_is_not_a_family_field(monkeypatch, scenario):
    fields = [name for name in FAMILY_FIELDS["signupSheet"] if name != "cap"]
    monkeypatch.setitem(FAMILY_FIELDS, "signupSheet", fields)

    assert list_leaking_record_types(scenario) == ["signupSheet"]
