from datetime import timedelta

import pytest
from django.utils import timezone

from denlight.events.models import Rsvp
from denlight.events.tasks import erase_expired_question_answers
from tests.clients import build_change, create_client, push_changes
from tests.concurrency import run_interleaved
from tests.factories import EventFactory, RsvpFactory


def put_answer(member, event):
    body = {
        "answer": "yes",
        "adults": 1,
        "scouts": 1,
        "siblingCount": 0,
        "questionAnswer": "Vegetarian",
    }
    return create_client(member.user).put(f"/events/{event.id}/rsvp", body)


@pytest.mark.parametrize(("age_days", "expected_answer"), [(29, "Vegetarian"), (31, "")])
def test_answer_is_erased_30_days_after_the_event(pack, age_days, expected_answer):
    event = EventFactory(pack=pack, start=timezone.now() - timedelta(days=age_days))
    RsvpFactory(event=event, question_answer="Vegetarian")

    erase_expired_question_answers()

    assert Rsvp.objects.get().question_answer == expected_answer


@pytest.mark.parametrize(("question", "expected_answer"), [("Which meal?", "Vegetarian"), ("", "")])
def test_answer_is_erased_only_with_its_question(leader, question, expected_answer):
    event = EventFactory(pack=leader.pack, question="Meal?")
    RsvpFactory(event=event, question_answer="Vegetarian")

    push_changes(leader, build_change("update", "event", event.id, values={"question": question}))

    assert Rsvp.objects.get().question_answer == expected_answer


def test_answer_to_a_removed_question_is_not_stored(parent):
    event = EventFactory(pack=parent.pack, question="")

    put_answer(parent, event)

    assert Rsvp.objects.values_list("answer", "question_answer").get() == ("yes", "")


def test_answer_that_is_being_saved_is_erased_with_its_question(leader, parent, transactional_db):
    event = EventFactory(pack=parent.pack, question="Meal?")
    change = build_change("update", "event", event.id, values={"question": ""})

    response, _ = run_interleaved(
        lambda: put_answer(parent, event), lambda: push_changes(leader, change)
    )

    assert response.json()["questionAnswer"] == "Vegetarian"
    assert Rsvp.objects.get().question_answer == ""


def test_rsvp_after_the_reply_by_date_is_stored(parent):
    event = EventFactory(pack=parent.pack, reply_by_days=30)

    assert put_answer(parent, event).status_code == 200
