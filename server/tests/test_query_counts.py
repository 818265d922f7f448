import pytest
from django.db import connection

from tests.factories import MemberFactory
from tests.operations import OPERATIONS, call_operation
from tests.scenario import add_rows


def count_queries(scenario, operation_id, caller):
    statements = []

    def record_statement(execute, sql, *arguments):
        statements.append(sql)
        return execute(sql, *arguments)

    with connection.execute_wrapper(record_statement):
        call_operation(scenario, operation_id, caller)
    return len(statements)


def count_queries_by_operation(scenario, caller):
    return {
        operation_id: count_queries(scenario, operation_id, caller) for operation_id in OPERATIONS
    }


@pytest.mark.parametrize("caller", ["parent", "leader"])
def test_no_query_count_grows_with_the_pack(scenario, caller):
    expected_counts = count_queries_by_operation(scenario, caller)

    for _ in range(3):
        add_rows(scenario)

    assert count_queries_by_operation(scenario, caller) == expected_counts


def test_membership_query_count_does_not_grow_with_the_pack_count(scenario):
    expected_count = count_queries(scenario, "listMemberships", "parent")

    MemberFactory.create_batch(3, user=scenario.parent.user)

    assert count_queries(scenario, "listMemberships", "parent") == expected_count
