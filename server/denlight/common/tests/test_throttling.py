from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from denlight.common.throttling import count_attempt
from tests.clients import create_client
from tests.factories import UserFactory


def test_simultaneous_attempts_pass_exactly_the_limit():
    key = str(uuid4())

    with ThreadPoolExecutor(10) as executor:
        wait_times = list(executor.map(lambda _: count_attempt(key, "30/hour"), range(100)))

    assert wait_times.count(0) == 30


def test_request_over_the_limit_gets_429_with_retry_after(db):
    client = create_client(UserFactory())

    *_, last_allowed, rejected = (client.post("/join", {"code": "ABCDEFGH"}) for _ in range(31))

    assert (last_allowed.status_code, rejected.status_code) == (404, 429)
    assert 0 < int(rejected["Retry-After"]) <= 3600
