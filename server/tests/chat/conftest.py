"""These chat tests also merge households and end memberships, which `chat` cannot import."""

from denlight.chat.tests.conftest import announcements, group, other_parent

__all__ = ["announcements", "group", "other_parent"]
