import pytest
from django.db import connection, transaction

from tests.test_den_migration import apply_migrations

PREVIOUS_MIGRATIONS = [("chat", "0001_initial"), ("library", "0001_initial")]
REPORT_MIGRATIONS = [("chat", "0002_report_copies_author"), ("library", "0003_report_copies_item")]


@pytest.fixture(scope="module")
def migrated_apps(django_db_setup, django_db_blocker):
    """Migrates version 1 reports in a schema that is rolled back."""
    with django_db_blocker.unblock(), transaction.atomic(), connection.cursor() as cursor:
        cursor.execute("CREATE SCHEMA previous; SET LOCAL search_path TO previous")
        create_version_1_reports(apply_migrations(PREVIOUS_MIGRATIONS))
        connection.check_constraints()
        yield apply_migrations(REPORT_MIGRATIONS)
        transaction.set_rollback(True)


def create_version_1_reports(apps):
    author = apps.get_model("accounts.User").objects.create(display_name="Sam", username="google:1")
    item = apps.get_model("library.LibraryItem").objects.create(
        author=author,
        blocks=[{"title": "Opening", "notes": "Buy now"}],
        search_vector="",
        supplies=[],
        tags=[],
    )
    apps.get_model("library.ItemReport").objects.create(item=item, reason="spam")
    apps.get_model("chat.MessageReport").objects.create(
        body="Buy now", reason="spam", sender=author
    )


@pytest.mark.parametrize("model_name", ["chat.MessageReport", "library.ItemReport"])
def test_report_gets_a_copy_of_its_text_and_author(migrated_apps, model_name):
    report = migrated_apps.get_model(model_name).objects.get()

    assert report.author_id == migrated_apps.get_model("accounts.User").objects.get().id
    assert report.author_label == "Sam (google:1)"
    assert "Buy now" in report.body
