from datetime import timedelta

import pytest
from django.utils import timezone

from denlight.events.models import Rsvp
from denlight.events.tasks import erase_expired_question_answers
from tests.clients import build_change, create_client, push_changes
from tests.factories import EventFactory, RsvpFactory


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


def test_rsvp_after_the_reply_by_date_is_stored(parent):
    event = EventFactory(pack=parent.pack, reply_by_days=30)
    body = {"answer": "yes", "adults": 1, "scouts": 1, "siblingCount": 0}

    assert create_client(parent.user).put(f"/events/{event.id}/rsvp", body).status_code == 200
