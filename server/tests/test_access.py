import pytest

from tests.operations import CALLERS, OK, OPERATIONS, SCHEMA, call_operation


def get_status(response):
    return OK if 200 <= response.status_code < 300 else response.status_code


def test_every_operation_has_a_row():
    path_items = SCHEMA.raw_schema["paths"].values()

    assert set(OPERATIONS) == {
        operation["operationId"] for path_item in path_items for operation in path_item.values()
    }


@pytest.mark.parametrize("caller", CALLERS)
def test_every_operation_responds_with_the_status_of_its_row(scenario, caller):
    statuses = {
        operation_id: get_status(call_operation(scenario, operation_id, caller))
        for operation_id in OPERATIONS
    }

    assert statuses == {
        operation_id: getattr(row.expected_statuses, caller)
        for operation_id, row in OPERATIONS.items()
    }
