import asyncio

import pytest
from asgiref.testing import ApplicationCommunicator

from denlight.config.admission import MAX_BODY_BYTES, AdmissionMiddleware


class BlockingApplication:
    """Records the path of each request, and never responds."""

    def __init__(self):
        self.paths = asyncio.Queue()

    async def __call__(self, scope, receive, send):
        self.paths.put_nowait(scope["path"])
        await asyncio.Event().wait()


@pytest.fixture
def application():
    return BlockingApplication()


@pytest.fixture
async def start_request(application):
    middleware = AdmissionMiddleware(application)
    requests = []

    async def start_post(path, **body_fields):
        scope = {"type": "http", "method": "POST", "path": path, "headers": []}
        requests.append(ApplicationCommunicator(middleware, scope))
        await requests[-1].send_input({"type": "http.request", **body_fields})
        return requests[-1]

    yield start_post
    for request in requests:
        request.stop()


async def test_push_waits_only_for_pushes_to_its_own_pack(application, start_request):
    for path in ["/packs/1/changes", "/packs/1/changes", "/packs/2/changes"]:
        await start_request(path)

    admitted_paths = [await application.paths.get() for _ in range(2)]

    assert admitted_paths == ["/packs/1/changes", "/packs/2/changes"]


async def test_oversized_body_is_rejected(start_request):
    request = await start_request("/join", body=bytes(MAX_BODY_BYTES + 1), more_body=True)

    assert (await request.receive_output(10))["status"] == 413


async def test_aborted_request_is_not_forwarded(application, start_request):
    request = await start_request("/join", body=b"{}", more_body=True)

    await request.send_input({"type": "http.disconnect"})
    await request.wait(10)

    assert application.paths.empty()
