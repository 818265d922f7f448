import gzip
import json

import pytest

from tests.clients import create_client
from tests.operations import OPERATIONS, call_operation


@pytest.mark.parametrize("caller", ["parent", "leader"])
def test_every_operation_forbids_caching(scenario, caller):
    headers_by_operation = {
        operation_id: call_operation(scenario, operation_id, caller).headers["cache-control"]
        for operation_id in OPERATIONS
    }

    assert headers_by_operation == {operation_id: ["no-store"] for operation_id in OPERATIONS}


@pytest.mark.parametrize("resource", ["feed", "responses"])
def test_the_etag_of_a_compressed_response_matches(scenario, resource):
    client = create_client(scenario.leader.user)
    path = f"/packs/{scenario.pack.id}/{resource}"
    etag = client.get(path, headers={"Accept-Encoding": "gzip"})["ETag"]

    response = client.get(path, headers={"Accept-Encoding": "gzip", "If-None-Match": etag})

    assert response.status_code == 304


@pytest.mark.parametrize("resource", ["feed", "responses"])
def test_compresses_a_conditional_response(scenario, resource):
    client = create_client(scenario.leader.user)
    path = f"/packs/{scenario.pack.id}/{resource}"

    response = client.get(path, headers={"Accept-Encoding": "gzip"})

    assert response["Content-Encoding"] == "gzip"
    assert gzip.decompress(response.content) == client.get(path).content


def test_compresses_a_pull(scenario):
    client = create_client(scenario.leader.user)
    path = f"/packs/{scenario.pack.id}/changes"
    query = OPERATIONS["pullChanges"].query

    response = client.get(path, query, headers={"Accept-Encoding": "gzip"})

    assert response.status_code == 200
    records = json.loads(gzip.decompress(response.content))["records"]
    assert records == client.get(path, query).json()["records"]
