import pytest
from django.utils import timezone

from denlight.events.models import SignupSheet
from tests.clients import create_client
from tests.factories import MemberFactory, SignupSheetFactory


@pytest.fixture
def sheet(pack):
    return SignupSheetFactory(pack=pack, cap=1, asks_contribution=True)


def post_claim(member, sheet, **body):
    return create_client(member.user).post(f"/sheets/{sheet.id}/claim", body).json()


def get_feed_sheet(member):
    return create_client(member.user).get(f"/packs/{member.pack_id}/feed").json()["sheets"][0]


def test_another_family_reads_the_contribution(pack, parent, sheet):
    post_claim(parent, sheet, contribution="Chili")

    feed_sheet = get_feed_sheet(MemberFactory(pack=pack))

    assert (feed_sheet["contributions"], feed_sheet["ownContribution"]) == (["Chili"], "")


def test_contribution_can_change_on_a_full_sheet(parent, sheet):
    post_claim(parent, sheet, contribution="Chili")

    assert post_claim(parent, sheet, contribution="Tamales")["ownContribution"] == "Tamales"


def test_claim_without_a_contribution_keeps_the_stored_one(parent, sheet):
    post_claim(parent, sheet, contribution="Chili")

    assert post_claim(parent, sheet)["ownContribution"] == "Chili"


def test_sheet_that_no_longer_asks_lists_no_contribution(parent, sheet):
    post_claim(parent, sheet, contribution="Chili")

    SignupSheet.objects.update(asks_contribution=False)

    assert get_feed_sheet(parent)["contributions"] == []


def test_rejects_a_blocked_word(parent, sheet):
    assert post_claim(parent, sheet, contribution="Shit sandwiches")["code"] == "word_blocked"


def test_rejects_the_contribution_of_a_muted_member(pack, sheet):
    member = MemberFactory(pack=pack, muted_at=timezone.now())

    assert post_claim(member, sheet, contribution="Chili")["code"] == "contribution_muted"
