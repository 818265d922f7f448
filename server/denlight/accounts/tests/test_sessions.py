import time

import pytest

from denlight.accounts.models import AppleGrant, User
from tests.clients import create_anonymous_client, create_client
from tests.factories import UserFactory
from tests.identity_provider import NONCE, generate_signing_key

for_each_provider = pytest.mark.parametrize("provider", ["google", "apple"])


def post_session(provider, token, **fields):
    body = {"provider": provider, "identityToken": token, "nonce": NONCE, **fields}
    return create_anonymous_client().post("/auth/session", body)


def assert_rejected(response):
    assert (response.status_code, response.json()["code"]) == (401, "identity_token_invalid")
    assert not User.objects.exists()


@for_each_provider
def test_valid_token_gives_a_working_bearer_token(identity_provider, provider):
    session = post_session(provider, identity_provider.sign_token(provider)).json()

    response = create_anonymous_client().get(
        "/me", headers={"Authorization": f"Bearer {session['token']}"}
    )

    assert response.json() == session["user"]


@for_each_provider
def test_expired_token_is_rejected(identity_provider, provider):
    token = identity_provider.sign_token(provider, exp=int(time.time()) - 60)

    assert_rejected(post_session(provider, token))


@for_each_provider
def test_wrong_audience_is_rejected(identity_provider, provider):
    assert_rejected(post_session(provider, identity_provider.sign_token(provider, aud="other.app")))


@for_each_provider
def test_wrong_issuer_is_rejected(identity_provider, provider):
    token = identity_provider.sign_token(provider, iss="https://issuer.example")

    assert_rejected(post_session(provider, token))


@for_each_provider
def test_wrong_signature_is_rejected(identity_provider, provider):
    token = identity_provider.sign_token(provider, signing_key=generate_signing_key())

    assert_rejected(post_session(provider, token))


@for_each_provider
def test_malformed_token_is_rejected(identity_provider, provider):
    assert_rejected(post_session(provider, "not-a-token"))


@for_each_provider
def test_provider_without_client_ids_rejects_every_token(identity_provider, provider, settings):
    settings.GOOGLE_CLIENT_IDS = settings.APPLE_CLIENT_IDS = []

    assert_rejected(post_session(provider, identity_provider.sign_token(provider)))


@for_each_provider
def test_key_endpoint_outage_responds_with_503(identity_provider, provider, settings):
    settings.GOOGLE_CERTS_URL = settings.APPLE_AUTH_URL = f"{identity_provider.url}/unavailable"

    assert post_session(provider, identity_provider.sign_token(provider)).status_code == 503


def test_wrong_apple_nonce_is_rejected(identity_provider):
    assert_rejected(post_session("apple", identity_provider.sign_token("apple"), nonce="other"))


def test_apple_refresh_token_is_stored(identity_provider):
    post_session("apple", identity_provider.sign_token("apple"), authorizationCode="code-1")

    assert identity_provider.posted_forms[0][1]["code"] == "code-1"
    assert AppleGrant.objects.get().refresh_token == "apple-refresh-token"


def test_providers_with_equal_subjects_get_separate_accounts(identity_provider):
    post_session("apple", identity_provider.sign_token("apple"))
    post_session("google", identity_provider.sign_token("google"))

    assert User.objects.count() == 2


def test_sign_out_revokes_only_that_session(db):
    user = UserFactory()
    client, other_client = create_client(user), create_client(user)

    client.delete("/auth/session")

    assert client.get("/me").status_code == 401
    assert other_client.get("/me").status_code == 200
