import time

import pytest

from denlight.accounts.models import AppleGrant, User
from tests.clients import create_anonymous_client, create_client
from tests.factories import UserFactory
from tests.identity_provider import NONCE, generate_signing_key

SERVICES_ID = "com.denlight.signin"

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


def test_iphone_signs_in_when_only_the_services_id_is_configured(identity_provider, settings):
    settings.APPLE_CLIENT_IDS = [SERVICES_ID]
    token = identity_provider.sign_token("apple", aud=settings.APPLICATION_ID)

    assert post_session("apple", token).status_code == 200


@pytest.mark.parametrize(
    ("audience", "expected_uri"),
    [(SERVICES_ID, "http://testserver/auth/apple"), ("com.denlight.app", None)],
)
def test_only_androids_code_exchange_has_a_redirect_uri(
    identity_provider, settings, audience, expected_uri
):
    settings.APPLE_CLIENT_IDS = [SERVICES_ID]

    post_session(
        "apple", identity_provider.sign_token("apple", aud=audience), authorizationCode="1"
    )

    [(_, form)] = identity_provider.posted_forms
    assert form.get("redirect_uri") == expected_uri


@for_each_provider
def test_log_names_the_reason_for_a_rejection(identity_provider, provider, caplog):
    post_session(provider, identity_provider.sign_token(provider, aud="other.app"))

    assert "audience" in caplog.text.lower()


@for_each_provider
@pytest.mark.parametrize("padding", ["", "=="])
def test_identity_token_creates_no_session_after_sign_out(identity_provider, provider, padding):
    token = identity_provider.sign_token(provider)
    headers = {"Authorization": f"Bearer {post_session(provider, token).json()['token']}"}
    create_anonymous_client().delete("/auth/session", headers=headers)

    assert post_session(provider, token + padding).status_code == 401


def test_new_google_key_is_accepted_while_the_old_ones_are_cached(identity_provider):
    post_session("google", identity_provider.sign_token("google"))

    identity_provider.key_id = "rotated-key"

    assert post_session("google", identity_provider.sign_token("google")).status_code == 200


def test_invented_google_key_ids_do_not_each_cause_a_download(identity_provider):
    token = identity_provider.sign_token("google")
    identity_provider.key_id = "rotated-key"

    for _ in range(10):
        post_session("google", token)

    assert identity_provider.download_count < 10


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
