from denlight.deletion.accounts import delete_account
from tests.clients import create_client
from tests.factories import UserFactory


def test_token_of_a_deleted_account_reports_the_deletion(parent):
    other_device = create_client(parent.user)

    delete_account(user=parent.user)

    assert other_device.get("/me").json()["code"] == "account_deleted"


def test_token_of_a_user_missing_from_a_backup_only_expires(db):
    user = UserFactory()
    client = create_client(user)

    user.delete()

    assert client.get("/me").json()["code"] == "session_expired"
