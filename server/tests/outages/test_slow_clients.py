from contextlib import ExitStack, closing
from http.client import HTTPConnection

from tests.outages.processes import HOST, build_headers


def start_upload(api, token, pack_id):
    """Sends the first byte of a logo, and no more."""
    headers = {
        **build_headers(token),
        "Content-Length": "1000",
        "Content-Type": "application/octet-stream",
    }
    connection = HTTPConnection(HOST, api.port)
    connection.request("PUT", f"/packs/{pack_id}/logo", b"x", headers)
    return connection


def test_stalled_uploads_block_no_other_request(api, leader, token, settings):
    with ExitStack() as stack:
        for _ in range(2 * settings.HTTP_THREAD_COUNT):
            stack.enter_context(closing(start_upload(api, token, leader.pack_id)))

        assert api.send_request("GET", "/me", token).status_code == 200


def test_chunked_body_arrives_whole(api, token):
    chunks = iter([b'{"displayName":', b' "Dana Wu"}'])
    headers = {"Content-Type": "application/json"}

    response = api.send_request("PUT", "/me", token, data=chunks, headers=headers)

    assert response.json()["displayName"] == "Dana Wu"
