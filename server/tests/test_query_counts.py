import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from denlight.events.shared_parts import PART_CACHE
from tests.clients import create_client, pull_changes
from tests.factories import MemberFactory
from tests.operations import OPERATIONS, build_case, call_operation
from tests.scenario import add_rows


def count_queries(scenario, operation_id, caller):
    PART_CACHE.clear()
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


def test_empty_pull_takes_three_queries(django_assert_num_queries, scenario):
    client = create_client(scenario.leader.user)
    revision = pull_changes(scenario.leader)["revision"]

    with django_assert_num_queries(3):
        client.get(
            f"/packs/{scenario.pack.id}/changes",
            {"since": revision, "revisionToken": scenario.pack.id},
        )


def test_no_get_operation_writes(scenario):
    client = create_client(scenario.leader.user)
    cases = [build_case(scenario, operation_id) for operation_id in OPERATIONS]

    with CaptureQueriesContext(connection) as queries:
        statuses = {
            client.get(case.formatted_path, case.query).status_code
            for case in cases
            if case.method == "GET"
        }

    assert statuses == {200, 204}
    # EXECUTE runs the SELECT of a PreparedQuery.
    assert {query["sql"].split()[0] for query in queries} == {"EXECUTE", "SELECT"}
