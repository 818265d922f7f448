from uuid import UUID

from django.db import transaction

from denlight.common.errors import ApiError
from denlight.packs.access import lock_pack
from denlight.packs.codes import generate_code, normalize_code
from denlight.packs.models import Pack, ReplacedInviteCode
from denlight.packs.realtime import PackTopic, publish_leader_change

REPLACED_INVITE_MESSAGE = "This invite was replaced. Ask your leader for the current link."


def generate_invite_code() -> str:
    """Returns a code that no pack holds or has replaced."""
    while True:
        code = generate_code()
        is_current = Pack.objects.filter(invite_code=code).exists()
        if not is_current and not ReplacedInviteCode.objects.filter(code=code).exists():
            return code


def get_invited_pack(code: str) -> Pack:
    normalized_code = normalize_code(code)
    pack = Pack.objects.filter(invite_code=normalized_code).first()
    if pack:
        return pack
    if ReplacedInviteCode.objects.filter(code=normalized_code).exists():
        raise ApiError(410, "invite_replaced", REPLACED_INVITE_MESSAGE)
    raise ApiError(404, "invite_unknown", "No pack has this invite code.")


@transaction.atomic
def rotate_invite_code(*, pack_id: UUID) -> Pack:
    pack = lock_pack(pack_id)
    ReplacedInviteCode.objects.create(pack=pack, code=pack.invite_code)
    pack.invite_code = generate_invite_code()
    pack.code_version += 1
    pack.save(update_fields=["invite_code", "code_version"])
    publish_leader_change(pack.id, PackTopic.MEMBERS)
    return pack
