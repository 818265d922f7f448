"""No request gets a 5xx, or a response that the OpenAPI file does not describe."""

from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode, checks

from tests.clients import build_change, pull_changes, push_changes
from tests.operations import OPERATIONS, build_case, roll_back_writes, send_case
from tests.scenario import create_scenario

EXAMPLES_PER_OPERATION = 40
RESPONSE_CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
OPERATIONS_WITH_INPUT = [name for name, row in OPERATIONS.items() if row.body or row.query]
BOUNDARY_VALUES = {
    "null": None,
    "boolean": True,
    "negative": -1,
    "overflow": 2**63,
    "empty": "",
    "nul": "a\0b",
    "long": "x" * 3000,
    "first day": "0001-01-01T00:00:00Z",
    "last day": "9999-12-31T23:59:59Z",
    "array": [None],
    "long item": ["x" * 3000],
    "object": {"title": {}},
}


@pytest.fixture(scope="module")
def stored_scenario(django_db_setup, django_db_blocker):
    """Creating it takes as long as a test does, so the tests share one and roll back to it."""
    with django_db_blocker.unblock(), roll_back_writes():
        yield create_scenario(identity_token="")


def validate_case(case, user):
    with roll_back_writes():
        case.validate_response(send_case(case, user), checks=RESPONSE_CHECKS)


@pytest.mark.parametrize("caller", ["anonymous", "parent", "leader"])
def test_valid_requests_conform(scenario, caller):
    for operation_id in OPERATIONS:
        validate_case(build_case(scenario, operation_id), scenario.users_by_caller[caller])


@pytest.mark.parametrize("operation_id", OPERATIONS_WITH_INPUT)
def test_generated_requests_conform(scenario, settings, operation_id):
    valid_case = build_case(scenario, operation_id)
    cases = strategies.one_of(
        valid_case.operation.as_strategy(mode, path_parameters=valid_case.path_parameters)
        for mode in GenerationMode
    )

    @given(cases)
    @hypothesis_settings(
        deadline=None,
        derandomize=True,
        max_examples=EXAMPLES_PER_OPERATION,
        suppress_health_check=list(HealthCheck),
    )
    def validate_generated_case(case):
        # A new prefix resets the rate limits, which would otherwise respond before the view.
        settings.REDIS_KEY_PREFIX = f"denlight-test-{uuid4()}"
        validate_case(case, scenario.leader.user)

    validate_generated_case()


@pytest.mark.parametrize("value", BOUNDARY_VALUES.values(), ids=BOUNDARY_VALUES.keys())
def test_pull_conforms_after_a_boundary_value_is_pushed_to_every_field(scenario, value):
    """The schema leaves a change's `values` open, so generated requests name no record field."""
    changes = [
        build_change("update", record_type, record["id"], values={name: value})
        for record_type, [record, *_] in pull_changes(scenario.leader)["records"].items()
        for name in record
    ]

    push_changes(scenario.leader, *changes)

    validate_case(build_case(scenario, "pullChanges"), scenario.leader.user)
