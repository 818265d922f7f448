import pytest
from django.db import connection
from django.test import Client


def fail_query(*args):
    raise RuntimeError("The query failed.")


@pytest.mark.parametrize(
    ("path", "expected_route"),
    [
        ("/join/SECRET23", "/join/<slug:code>"),
        ("/calendars/SECRET23/pack.ics", "/calendars/<slug:token>/pack.ics"),
    ],
)
def test_server_error_logs_the_route_without_its_secret(db, caplog, path, expected_route):
    with connection.execute_wrapper(fail_query):
        Client(raise_request_exception=False).get(path)

    assert f"Internal Server Error: {expected_route}" in caplog.text
    assert "SECRET23" not in caplog.text
