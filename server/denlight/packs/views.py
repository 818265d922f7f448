from typing import cast
from uuid import UUID

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.common.serializers import validate_input
from denlight.packs import services
from denlight.packs.access import get_leading_member
from denlight.packs.invites import rotate_invite_code
from denlight.packs.logos import LogoParser, remove_logo, replace_logo
from denlight.packs.serializers import (
    InviteSerializer,
    PackSerializer,
)


class PackProfileView(APIView):
    @extend_schema(operation_id="updatePack", request=PackSerializer, responses=PackSerializer)
    def put(self, request: Request, pack_id: UUID) -> Response:
        member = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        fields = validate_input(PackSerializer, request.data)
        return Response(PackSerializer(services.update_pack(pack_id=member.pack_id, **fields)).data)


class PackLogoView(APIView):
    parser_classes = [LogoParser]
    throttle_rate = "30/hour"

    @extend_schema(
        operation_id="replacePackLogo",
        request={LogoParser.media_type: OpenApiTypes.BINARY},
        responses=PackSerializer,
    )
    def put(self, request: Request, pack_id: UUID) -> Response:
        member = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        # DRF skips the parser for an empty body, and request.data is then an empty dict.
        pack = replace_logo(pack_id=member.pack_id, content=cast(bytes, request.data or b""))
        return Response(PackSerializer(pack).data)

    @extend_schema(operation_id="removePackLogo", responses={200: PackSerializer})
    def delete(self, request: Request, pack_id: UUID) -> Response:
        member = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        return Response(PackSerializer(remove_logo(pack_id=member.pack_id)).data)


class InviteCodeView(APIView):
    @extend_schema(operation_id="rotateInviteCode", request=None, responses=InviteSerializer)
    def post(self, request: Request, pack_id: UUID) -> Response:
        member = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        return Response(InviteSerializer(rotate_invite_code(pack_id=member.pack_id)).data)
