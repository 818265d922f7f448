from uuid import uuid4

from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from rest_framework.test import APIClient

from denlight.accounts.authentication import issue_token
from denlight.accounts.models import Session
from denlight.common.api_versions import API_VERSION_HEADER, MIN_API_VERSION
from denlight.config.asgi import application

VERSION_HEADERS = {API_VERSION_HEADER: str(MIN_API_VERSION)}


def create_token(user):
    return issue_token(Session.objects.create(user=user))


def create_anonymous_client():
    return APIClient(headers=VERSION_HEADERS)


def create_client(user):
    return APIClient(headers={**VERSION_HEADERS, "Authorization": f"Bearer {create_token(user)}"})


async def open_socket(token):
    headers = {**VERSION_HEADERS, "Authorization": f"Bearer {token}"}
    raw_headers = [(name.lower().encode(), value.encode()) for name, value in headers.items()]
    socket = WebsocketCommunicator(application, "/socket", raw_headers)
    await socket.connect(timeout=10)
    return socket


async def open_user_socket(user):
    return await open_socket(await database_sync_to_async(create_token)(user))


def build_change(operation, record_type, record_id=None, **fields):
    record_id = str(record_id or uuid4())
    return {"operation": operation, "recordType": record_type, "recordId": record_id, **fields}


def post_batch(member, changes, batch_id=None, **fields):
    batch = {"batchId": batch_id or uuid4(), "changes": changes, **fields}
    return create_client(member.user).post(f"/packs/{member.pack_id}/changes", batch)


def push_changes(member, *changes, batch_id=None, **fields):
    """Pushes one batch and returns its rejection reasons by change index."""
    response = post_batch(member, changes, batch_id, **fields)
    assert response.status_code == 200, response.json()
    return {rejection["index"]: rejection["reason"] for rejection in response.json()["rejections"]}


def pull_changes(member, since=0, **query):
    path = f"/packs/{member.pack_id}/changes"
    return create_client(member.user).get(path, {"since": since, **query}).json()
