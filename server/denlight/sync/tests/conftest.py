import pytest

from tests.factories import BlockFactory, MeetingFactory


@pytest.fixture
def meeting(pack):
    return MeetingFactory(pack=pack)


@pytest.fixture
def block(meeting):
    return BlockFactory(meeting=meeting)
