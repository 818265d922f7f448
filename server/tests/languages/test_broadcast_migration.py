import pytest
from django.db import connection

from denlight.common.translations.localized_text import resolve_text
from tests.test_den_migration import PREVIOUS_MIGRATIONS, apply_migrations, create_version_1_pack


@pytest.mark.django_db
def test_version_1_text_is_unchanged_in_spanish():
    title, body = 'Canceled: "Piñata" \\ night', '{"en": 1}'
    with connection.cursor() as cursor:
        cursor.execute("CREATE SCHEMA previous; SET LOCAL search_path TO previous")
    apps = apply_migrations(PREVIOUS_MIGRATIONS)
    create_version_1_pack(apps)
    apps.get_model("notifications.Broadcast").objects.update(title=title, body=body)
    connection.check_constraints()

    apps = apply_migrations([("notifications", "0006_localized_text")])

    texts = apps.get_model("notifications.Broadcast").objects.values_list("title", "body").get()
    assert [resolve_text(text, "es") for text in texts] == [title, body]
