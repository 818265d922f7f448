from pytest_django.asserts import assertContains, assertNotContains

from denlight.packs.invites import REPLACED_INVITE_MESSAGE, rotate_invite_code
from tests.factories import PackFactory


def test_invite_page_shows_the_code(client, db):
    PackFactory(invite_code="K7MX4QPA")

    assertContains(client.get("/join/k7mx-4qpa"), "K7MX 4QPA")


def test_invite_page_escapes_the_pack_name(client, db):
    pack = PackFactory(name="<script>")

    assertNotContains(client.get(f"/join/{pack.invite_code}"), "<script>")


def test_replaced_code_shows_the_replaced_message(client, pack):
    rotate_invite_code(pack_id=pack.id)

    response = client.get(f"/join/{pack.invite_code}")

    assertContains(response, REPLACED_INVITE_MESSAGE, status_code=410)


def test_unknown_code_shows_a_404_page(client, db):
    assertContains(client.get("/join/AAAAAAAA"), "No pack has that code.", status_code=404)


def test_family_link_page_links_to_the_store(client, settings):
    settings.APP_STORE_URL = "https://store.example/denlight"

    assertContains(client.get("/join/family"), settings.APP_STORE_URL)


def test_apple_association_covers_invite_links(client, settings):
    settings.APPLE_TEAM_ID = "TEAM"

    association = client.get("/.well-known/apple-app-site-association").json()

    assert association["applinks"]["details"] == [
        {"appIDs": ["TEAM.com.denlight.app"], "components": [{"/": "/join/*"}]}
    ]


def test_asset_links_list_the_certificate_fingerprints(client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AA:BB"]

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"]["sha256_cert_fingerprints"] == ["AA:BB"]
