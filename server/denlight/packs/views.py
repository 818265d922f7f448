from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.common.serializers import validate_input
from denlight.packs import services
from denlight.packs.access import get_leading_member
from denlight.packs.invites import rotate_invite_code
from denlight.packs.models import Member
from denlight.packs.serializers import (
    InviteSerializer,
    JoinInputSerializer,
    MembershipSerializer,
    PackSerializer,
)


class PackListView(APIView):
    @extend_schema(operation_id="listMemberships", responses=MembershipSerializer(many=True))
    def get(self, request: Request) -> Response:
        members = Member.active.filter(user=get_request_user(request)).select_related("pack")
        return Response(MembershipSerializer(members.order_by("joined_at"), many=True).data)

    @extend_schema(
        operation_id="createPack", request=PackSerializer, responses={201: MembershipSerializer}
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(PackSerializer, request.data)
        member = services.create_pack(user=get_request_user(request), **fields)
        return Response(MembershipSerializer(member).data, status=201)


class JoinView(APIView):
    throttle_rate = "30/hour"

    @extend_schema(
        operation_id="joinPack", request=JoinInputSerializer, responses=MembershipSerializer
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(JoinInputSerializer, request.data)
        member = services.join_pack(user=get_request_user(request), **fields)
        return Response(MembershipSerializer(member).data)


class InviteCodeView(APIView):
    @extend_schema(operation_id="rotateInviteCode", request=None, responses=InviteSerializer)
    def post(self, request: Request, pack_id: UUID) -> Response:
        member = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        return Response(InviteSerializer(rotate_invite_code(pack_id=member.pack_id)).data)
