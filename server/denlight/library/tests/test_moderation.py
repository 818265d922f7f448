import pytest

from denlight.library.services import remove_items
from denlight.library.tests.support import create_item, put_item, search_titles
from tests.clients import create_client
from tests.factories import UserFactory

QUEUE_URL = "/admin/library/itemreport/"


def put_report(user, item_id):
    create_client(user).put(f"/library/items/{item_id}/report", {"reason": "spam"})


@pytest.fixture
def report(db):
    item = create_item(body="<b>Buy now</b>")
    put_report(UserFactory(), item.id)
    return item.reports.get()


def test_report_enters_the_queue(moderator_client, report):
    assert report.item.title in moderator_client.get(QUEUE_URL).text


def test_report_page_shows_markup_as_text(moderator_client, report):
    response = moderator_client.get(f"{QUEUE_URL}{report.id}/change/")

    assert "&lt;b&gt;Buy now&lt;/b&gt;" in response.text


@pytest.mark.parametrize(
    ("action", "expected_titles"), [("remove_items", []), ("dismiss_reports", ["Sock Toss"])]
)
def test_action_resolves_the_report(moderator_client, report, action, expected_titles):
    moderator_client.post(QUEUE_URL, {"action": action, "_selected_action": report.id})

    assert search_titles() == expected_titles
    assert report.item.title not in moderator_client.get(QUEUE_URL).text


def test_report_persists_after_the_author_deletes_the_account(moderator_client, report):
    create_client(report.item.author).delete("/me/account")

    assert "Buy now" in moderator_client.get(f"{QUEUE_URL}{report.id}/change/").text


def test_report_keeps_the_text_that_the_author_replaces(moderator_client, report):
    put_item(report.item.author, report.item_id, body="Harmless")

    assert "Buy now" in moderator_client.get(f"{QUEUE_URL}{report.id}/change/").text


def test_reporting_an_edited_item_again_keeps_both_texts(report):
    put_item(report.item.author, report.item_id, body="Harmless")

    put_report(report.reporter, report.item_id)

    first_report, second_report = report.item.reports.order_by("created_at")
    assert "Buy now" in first_report.body
    assert "Harmless" in second_report.body


def test_reporting_the_same_text_again_reopens_the_report(moderator_client, report):
    moderator_client.post(QUEUE_URL, {"action": "dismiss_reports", "_selected_action": report.id})

    put_report(report.reporter, report.item_id)

    assert report.item.reports.get().resolved_at is None


def test_report_removes_an_item_that_was_withdrawn_and_shared_again(moderator_client, report):
    create_client(report.item.author).delete(f"/library/items/{report.item_id}")
    assert put_item(report.item.author, report.item_id).status_code == 200

    moderator_client.post(QUEUE_URL, {"action": "remove_items", "_selected_action": report.id})

    assert search_titles() == []


def test_sharing_again_reopens_a_report_that_was_resolved_meanwhile(moderator_client, report):
    item = report.item
    create_client(item.author).delete(f"/library/items/{item.id}")
    remove_items(item_ids=[item.id])

    put_item(item.author, item.id)

    assert item.title in moderator_client.get(QUEUE_URL).text


def test_removed_item_cannot_be_shared_again(db):
    item = create_item()
    remove_items(item_ids=[item.id])

    assert put_item(item.author, item.id).json()["code"] == "item_removed"


def test_clearing_removed_at_restores_an_item(moderator_client):
    item = create_item()
    remove_items(item_ids=[item.id])

    moderator_client.post(f"/admin/library/libraryitem/{item.id}/change/", {"removed_at_0": ""})

    assert search_titles() == [item.title]
