from dataclasses import replace

import pytest

from tests.scenario import create_scenario


@pytest.fixture
def stored_scenario(db):
    return create_scenario(identity_token="")


@pytest.fixture
def scenario(stored_scenario, identity_provider, settings, tmp_path):
    # Schemathesis names its in-process host localhost.
    settings.ALLOWED_HOSTS = [*settings.ALLOWED_HOSTS, "localhost"]
    settings.MEDIA_ROOT = tmp_path
    return replace(stored_scenario, identity_token=identity_provider.sign_token("google"))
