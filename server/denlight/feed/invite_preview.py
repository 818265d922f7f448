"""What an adult who holds a valid invite code reads before joining."""

from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.accounts.models import User
from denlight.common.errors import ApiError
from denlight.common.serializers import validate_input
from denlight.packs.codes import normalize_code
from denlight.packs.invites import get_invited_pack
from denlight.packs.models import Den, Household
from denlight.packs.serializers import InviteCodeInputSerializer, InvitePreviewSerializer
from denlight.packs.services import find_joining_member


class InvitePreviewView(APIView):
    throttle_rate = "30/hour"

    @extend_schema(
        operation_id="previewInvite",
        request=InviteCodeInputSerializer,
        responses=InvitePreviewSerializer,
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(InviteCodeInputSerializer, request.data)
        preview = load_invite_preview(user=get_request_user(request), **fields)
        return Response(InvitePreviewSerializer(preview).data)


def load_invite_preview(*, user: User, code: str) -> dict[str, Any]:
    try:
        pack = get_invited_pack(code)
    except ApiError as error:
        # A family code admits nobody, so the response does not identify its pack.
        if Household.active.filter(join_code=normalize_code(code)).exists():
            raise ApiError(404, "invite_is_family_code", "code is a family code.") from error
        raise
    member = find_joining_member(user=user, pack=pack)
    return {
        "pack": pack,
        "dens": Den.objects.filter(pack=pack).order_by("id"),
        "is_member": member is not None and member.removed_at is None,
    }
