from threading import Thread

import pytest

from denlight.packs.models import Role
from denlight.packs.program_year import get_program_year
from tests.factories import DenFactory, MemberFactory, PackFactory, UserFactory
from tests.identity_provider import CLIENT_ID, IdentityProvider, generate_apple_client_key


@pytest.fixture
def pack(db):
    return PackFactory()


@pytest.fixture
def leader(pack):
    return MemberFactory(pack=pack, role=Role.LEADER)


@pytest.fixture
def coleader(pack):
    return MemberFactory(pack=pack, role=Role.COLEADER)


@pytest.fixture
def parent(pack):
    return MemberFactory(pack=pack, role=Role.PARENT)


@pytest.fixture
def wolf_den(pack):
    return DenFactory(pack=pack, kindergarten_year=get_program_year(pack) - 2)


@pytest.fixture
def bear_den(pack):
    return DenFactory(pack=pack, kindergarten_year=get_program_year(pack) - 3)


@pytest.fixture
def ended_den(pack):
    return DenFactory(pack=pack, kindergarten_year=get_program_year(pack) - 6)


@pytest.fixture
def moderator_client(client, db):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client


@pytest.fixture
def identity_provider(db, settings):
    with IdentityProvider() as provider:
        Thread(target=provider.serve_forever, kwargs={"poll_interval": 0.01}).start()
        settings.GOOGLE_CLIENT_IDS = settings.APPLE_CLIENT_IDS = [CLIENT_ID]
        settings.GOOGLE_CERTS_URL = f"{provider.url}/certs"
        settings.APPLE_AUTH_URL = provider.url
        settings.APPLE_PRIVATE_KEY = generate_apple_client_key()
        yield provider
        provider.shutdown()
