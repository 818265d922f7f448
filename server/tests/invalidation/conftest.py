import pytest


@pytest.fixture(autouse=True)
def record_socket_events(settings):
    backend = "tests.invalidation.phones.RecordingChannelLayer"
    settings.CHANNEL_LAYERS = {"default": {"BACKEND": backend}}
