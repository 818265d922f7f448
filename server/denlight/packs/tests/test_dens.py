from datetime import UTC, datetime

import pytest
from django.utils import timezone

from denlight.common.derived_ids import derive_available_id
from denlight.packs.models import Den
from denlight.packs.program_year import get_program_year
from tests.clients import build_change, create_client, pull_changes, push_changes
from tests.factories import DenFactory, MemberFactory, PackFactory, UserFactory


def derive_lion_id(pack, taken_ids=()):
    parts = ["den", get_program_year(pack), ""]
    return derive_available_id(pack.id, parts, is_taken=lambda den_id: den_id in taken_ids)


def build_dens(*den_ids, scout_count=1):
    return [{"denId": str(den_id), "scoutCount": scout_count} for den_id in den_ids]


def request_join(pack, **body):
    return create_client(UserFactory()).post("/join", {"code": pack.invite_code, **body})


@pytest.mark.parametrize(
    ("year_start_month", "now", "expected_year"),
    [
        (6, datetime(2027, 6, 1, 4, 59, tzinfo=UTC), 2026),
        (6, datetime(2027, 6, 1, 5, 0, tzinfo=UTC), 2027),
        (8, datetime(2027, 7, 15, tzinfo=UTC), 2026),
    ],
)
def test_program_year_starts_in_the_packs_zone(monkeypatch, year_start_month, now, expected_year):
    monkeypatch.setattr(timezone, "now", lambda: now)

    assert get_program_year(PackFactory.build(year_start_month=year_start_month)) == expected_year


def test_joining_creates_the_den_of_a_rank_for_leaders_to_pull(leader, pack):
    request_join(pack, dens=build_dens(derive_lion_id(pack)))

    [den] = pull_changes(leader)["records"]["den"]
    assert (den["id"], den["kindergartenYear"]) == (
        str(derive_lion_id(pack)),
        get_program_year(pack),
    )


def test_parent_and_leader_who_choose_one_rank_make_one_den(leader, pack):
    values = {"kindergartenYear": get_program_year(pack), "label": ""}
    request_join(pack, dens=build_dens(derive_lion_id(pack)))

    rejections = push_changes(
        leader, build_change("create", "den", derive_lion_id(pack), values=values)
    )

    assert (rejections, Den.objects.count()) == ({}, 1)


def test_joining_skips_the_id_of_a_den_whose_rank_was_corrected(pack):
    corrected_den = DenFactory(pack=pack, id=derive_lion_id(pack), kindergarten_year=2000)
    den_id = derive_lion_id(pack, [corrected_den.id])

    assert request_join(pack, dens=build_dens(den_id)).json()["dens"] == build_dens(den_id)


def test_joining_finds_the_den_of_a_rank_under_another_id(pack):
    lion_den = DenFactory(pack=pack)

    response = request_join(pack, dens=build_dens(derive_lion_id(pack)))

    assert response.json()["dens"] == build_dens(lion_den.id)


def test_joining_rejects_the_den_of_another_pack(pack):
    assert request_join(pack, dens=build_dens(DenFactory().id)).json()["code"] == "den_unknown"


def test_joining_follows_a_merged_den(pack, wolf_den):
    merged_den = DenFactory(pack=pack, merged_into=wolf_den)

    assert request_join(pack, dens=build_dens(merged_den.id)).json()["dens"] == build_dens(
        wolf_den.id
    )


@pytest.mark.parametrize(("body", "expected_dens"), [({}, None), ({"dens": []}, [])])
def test_no_scout_differs_from_no_choice(pack, body, expected_dens):
    assert request_join(pack, **body).json()["dens"] == expected_dens


def test_second_adult_does_not_add_to_the_scout_count(pack, wolf_den):
    household = MemberFactory(pack=pack, dens=[wolf_den, wolf_den]).household

    response = request_join(pack, dens=build_dens(wolf_den.id), familyCode=household.join_code)

    assert response.json()["dens"] == build_dens(wolf_den.id, scout_count=2)


def test_leaders_correction_applies_to_every_adult(leader, parent, wolf_den):
    relative = MemberFactory(pack=parent.pack, household=parent.household)
    dens = build_dens(wolf_den.id, scout_count=2)

    create_client(leader.user).put(
        f"/packs/{leader.pack_id}/members/{parent.id}/dens", {"dens": dens}
    )

    assert create_client(relative.user).get("/packs").json()[0]["dens"] == dens


def test_leader_sets_a_title_and_led_dens(leader, parent, wolf_den):
    position = {"title": "Treasurer", "ledDenIds": [str(wolf_den.id)]}

    create_client(leader.user).put(
        f"/packs/{leader.pack_id}/members/{parent.id}/position", position
    )

    assert create_client(parent.user).get("/packs").json()[0].items() >= position.items()


def test_parent_does_not_receive_the_dens_of_a_leaders_household(pack, parent, wolf_den):
    MemberFactory(pack=pack, role="leader", dens=[wolf_den])

    [contact] = create_client(parent.user).get(f"/packs/{pack.id}/contacts").json()

    assert contact["denIds"] == []
