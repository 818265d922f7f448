import pytest

from denlight.chat.tests.support import create_announcements, create_direct_channel, create_group
from tests.factories import MemberFactory


@pytest.fixture
def other_parent(pack):
    return MemberFactory(pack=pack)


@pytest.fixture
def announcements(pack):
    return create_announcements(pack)


@pytest.fixture
def group(leader, parent):
    return create_group(leader, parent)


@pytest.fixture
def direct_channel(leader, parent):
    return create_direct_channel(parent, leader)
