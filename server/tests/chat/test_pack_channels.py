from denlight.chat.models import Channel
from denlight.common.derived_ids import derive_available_id
from denlight.packs.program_year import get_program_year
from tests.clients import build_change, create_client, push_changes
from tests.operations import PACK_BODY


def test_new_pack_has_an_announcements_channel(parent):
    membership = create_client(parent.user).post("/packs", PACK_BODY).json()

    assert Channel.objects.get(pack_id=membership["pack"]["id"]).kind == "announcements"


def test_pushed_den_has_a_channel(leader):
    change = build_change("create", "den", values={"label": "Siblings"})

    push_changes(leader, change)

    assert str(Channel.objects.get().den_id) == change["recordId"]


def test_den_that_a_family_chooses_first_has_a_channel(pack, parent):
    den_id = derive_available_id(
        pack.id, ["den", get_program_year(pack), ""], is_taken=lambda _: False
    )
    body = {"dens": [{"denId": den_id, "scoutCount": 1}]}

    create_client(parent.user).put(f"/packs/{pack.id}/membership/dens", body)

    assert Channel.objects.get().den_id == den_id
