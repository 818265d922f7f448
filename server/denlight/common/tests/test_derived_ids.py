from uuid import UUID

from denlight.common.derived_ids import derive_available_id, derive_id

PACK_ID = UUID("00000000-0000-4000-8000-000000000001")


def test_derives_the_same_id_as_the_app():
    derived_id = derive_id(PACK_ID, "den", 2024, None, 'Águilas "7" 🐺')

    assert derived_id == UUID("b35daa7d-1bd7-51b4-bfff-dadd57d6dcfa")


def test_skips_a_taken_id():
    taken_id = derive_id(PACK_ID, "den")

    assert derive_available_id(PACK_ID, ["den"], is_taken=lambda id_: id_ == taken_id) != taken_id
