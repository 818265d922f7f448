from datetime import timedelta

import pytest
from django.utils import timezone

from denlight.notifications.tests.support import fetch_notifications
from tests.clients import create_client
from tests.factories import MemberFactory, SignupClaimFactory


def create_claim(member, hours_ahead, **sheet_values):
    return SignupClaimFactory(
        user=member.user,
        sheet__pack=member.pack,
        sheet__event__start=timezone.now() + timedelta(hours=hours_ahead),
        **{f"sheet__{name}": value for name, value in sheet_values.items()},
    )


def release_claim(claim):
    create_client(claim.user).delete(f"/sheets/{claim.sheet_id}/claim")


def leave_pack(member):
    create_client(member.user).delete(f"/packs/{member.pack_id}/membership")


def fetch_reasons(member):
    return [item["body"].split(" · ")[0] for item in fetch_notifications(member)]


def test_release_in_the_last_two_days_notifies_leaders_once(leader, parent):
    claim = create_claim(parent, hours_ahead=46)

    release_claim(claim)
    release_claim(claim)

    assert fetch_reasons(leader) == [f"{parent.user.display_name} can no longer help"]


def test_release_does_not_notify_another_parent(leader, parent):
    other_parent = MemberFactory(pack=leader.pack)

    release_claim(create_claim(parent, hours_ahead=1))

    assert fetch_reasons(other_parent) == []


@pytest.mark.parametrize(
    "values",
    [
        {"hours_ahead": 50},
        {"hours_ahead": -3},
        {"hours_ahead": 30, "start_offset_minutes": 24 * 60},
        {"hours_ahead": 1, "start_offset_minutes": -240},
        {"hours_ahead": 1, "event__canceled_at": timezone.now()},
    ],
    ids=["early", "event_over", "later_shift", "shift_over", "canceled"],
)
def test_release_that_needs_no_replacement_yet_is_silent(leader, parent, values):
    release_claim(create_claim(parent, **values))

    assert fetch_reasons(leader) == []


def test_leaving_the_pack_notifies_leaders_without_a_name(leader, parent):
    create_claim(parent, hours_ahead=1)

    leave_pack(parent)

    assert fetch_reasons(leader) == ["A helper left the pack"]


def test_leaving_the_pack_withdraws_a_notice_that_names_the_member(leader, parent):
    release_claim(create_claim(parent, hours_ahead=1))

    leave_pack(parent)

    assert fetch_reasons(leader) == []
