from denlight.chat.tests.support import create_group, post_message
from denlight.notifications.tests.support import fetch_notifications
from denlight.profiles.services import rename_user


def test_rename_updates_notification_titles(leader, parent):
    post_message(leader, create_group(leader, parent))

    rename_user(user=leader.user, display_name="Maria Reyes")

    assert fetch_notifications(parent)[0]["title"] == "Maria Reyes in Wolf den"
