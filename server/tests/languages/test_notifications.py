from datetime import UTC, datetime, timedelta

import pytest
from channels.db import database_sync_to_async

from denlight.chat.tests.support import (
    create_announcements,
    create_den_channel,
    create_direct_channel,
    post_message,
)
from denlight.event_notifications.checklist_reminders import remind_unchecked_households
from denlight.event_notifications.models import EventEdit
from denlight.event_notifications.reply_by_reminders import send_due_reply_by_reminders
from denlight.event_notifications.rsvp_reminders import remind_households
from denlight.event_notifications.tests.test_notifications import (
    build_update,
    fetch_texts,
    fetch_titles,
)
from denlight.events.tests.test_release_notices import create_claim, release_claim
from denlight.notifications.tasks import deliver_broadcasts
from denlight.notifications.tests.support import queue_announcement
from denlight.profiles.services import change_language, rename_user
from tests.clients import create_client, open_user_socket, push_changes
from tests.factories import ChecklistColumnFactory, EventFactory, MeetingFactory, MemberFactory

START = datetime(2100, 1, 30, 15, tzinfo=UTC)
TIMESTAMP = "2027-01-01T00:00:00Z"


@pytest.fixture
def spanish_parent(pack, wolf_den):
    return MemberFactory(pack=pack, dens=[wolf_den], user__language="es")


@pytest.fixture
def event(pack):
    return EventFactory(pack=pack, title="Derby", start=START, location="Gym", reply_by_days=3)


@pytest.fixture
def later_event(pack):
    return EventFactory(pack=pack, title="Hike", start=START + timedelta(days=7))


def test_each_recipient_reads_their_own_language(leader, parent, spanish_parent, event):
    push_changes(leader, build_update(event, canceledAt=TIMESTAMP, cancelReason="Snow"))

    assert fetch_texts(parent) == [("Canceled: Derby", "Sat, Jan 30 at 9:00 AM · Snow")]
    assert fetch_texts(spanish_parent) == [
        ("Cancelado: Derby", "Sáb 30 ene a las 9:00 a.m. · Snow")
    ]


def test_digest(leader, spanish_parent, event, later_event):
    push_changes(
        leader,
        build_update(event, location="Park"),
        build_update(later_event, canceledAt=TIMESTAMP),
    )

    assert fetch_texts(spanish_parent) == [
        ("Cambios en 2 eventos", "Nuevo lugar: Derby · Cancelado: Hike")
    ]


def test_published_plans(leader, pack, spanish_parent, event, later_event):
    drafts = [MeetingFactory(pack=pack, event=item, title="") for item in (event, later_event)]

    push_changes(leader, *(build_update(draft, publishedAt=TIMESTAMP) for draft in drafts))

    assert fetch_texts(spanish_parent) == [
        ("2 planes nuevos", "El primero es Derby, el sáb 30 ene a las 9:00 a.m.")
    ]


def test_rsvp_reminder(leader, spanish_parent, event):
    remind_households(sender=leader, event=event)

    assert fetch_titles(spanish_parent) == ["¿Van a ir? Derby"]


def test_reply_by_reminder(spanish_parent, event):
    send_due_reply_by_reminders(now=event.start - timedelta(days=4))

    assert fetch_titles(spanish_parent) == ["Responde a más tardar el mié 27 ene: Derby"]


def test_checklist_reminder_keeps_braces_in_user_text(leader, pack, spanish_parent):
    column = ChecklistColumnFactory(pack=pack, family_label="Dues {item}")

    remind_unchecked_households(sender=leader, column_id=column.id)

    assert fetch_titles(spanish_parent) == ["Falta entregar: Dues {item}"]


def test_released_spot(leader, parent):
    change_language(user=leader.user, language="es")

    release_claim(create_claim(parent, hours_ahead=5))

    assert fetch_titles(leader) == ["Se liberó un cupo: Snacks"]


def test_den_message(leader, spanish_parent, wolf_den):
    spanish_parent.household.dens.update(is_admitted=True)

    post_message(leader, create_den_channel(wolf_den), "123")

    assert fetch_texts(spanish_parent) == [(f"{leader.user.display_name} en Den Wolf", "123")]


def test_rename_updates_titles(leader, pack, spanish_parent):
    post_message(leader, create_announcements(pack))
    post_message(leader, create_direct_channel(leader, spanish_parent))

    rename_user(user=leader.user, display_name="Maria Reyes")

    assert fetch_titles(spanish_parent) == ["Maria Reyes", "Anuncio de Maria Reyes"]


def test_delivered_notification_follows_a_change_of_language(leader, parent, event):
    remind_households(sender=leader, event=event)
    deliver_broadcasts()

    create_client(parent.user).put("/me/language", {"language": "es"})

    assert fetch_titles(parent) == ["¿Van a ir? Derby"]


def test_unsupported_language_is_rejected(parent):
    assert create_client(parent.user).put("/me/language", {"language": "fr"}).status_code == 400


def test_edit_queued_by_version_1_is_delivered_in_english(leader, spanish_parent, event):
    push_changes(leader, build_update(event, canceledAt=TIMESTAMP))
    [change] = EventEdit.objects.get().changes
    texts = {"label": "Canceled", "summary": "Sat, Jan 30", "day_summary": "Sat, Jan 30"}
    EventEdit.objects.update(changes=[change | texts])

    assert fetch_texts(spanish_parent) == [("Canceled: Derby", "Sat, Jan 30")]


@pytest.mark.django_db(transaction=True)
async def test_socket_event_is_in_the_recipients_language(leader, spanish_parent):
    socket = await open_user_socket(spanish_parent.user)
    title = {"en": "Announcement", "es": "Anuncio"}
    await database_sync_to_async(queue_announcement)(leader, spanish_parent, title=title)

    await database_sync_to_async(deliver_broadcasts)()

    assert (await socket.receive_json_from(5))["payload"]["title"] == "Anuncio"
    await socket.disconnect()
