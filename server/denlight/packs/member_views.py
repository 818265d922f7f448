from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.common.serializers import validate_input
from denlight.packs.access import get_leading_member, get_member
from denlight.packs.members import (
    change_role,
    readmit_member,
    set_muted,
    update_phone_number,
)
from denlight.packs.queries import list_members
from denlight.packs.serializers import (
    MemberMuteInputSerializer,
    MemberSerializer,
    MembershipSerializer,
    PhoneNumberInputSerializer,
    RoleInputSerializer,
    serialize_member,
    serialize_membership,
)


class MemberListView(APIView):
    @extend_schema(operation_id="listMembers", responses=MemberSerializer(many=True))
    def get(self, request: Request, pack_id: UUID) -> Response:
        actor = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        return Response(MemberSerializer(list_members(pack_id=actor.pack_id), many=True).data)


class MemberRoleView(APIView):
    @extend_schema(
        operation_id="changeMemberRole", request=RoleInputSerializer, responses=MemberSerializer
    )
    def put(self, request: Request, pack_id: UUID, member_id: UUID) -> Response:
        actor = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        fields = validate_input(RoleInputSerializer, request.data)
        member = change_role(actor=actor, member_id=member_id, **fields)
        return Response(serialize_member(member))


class MemberMuteView(APIView):
    @extend_schema(
        operation_id="setMemberMuted", request=MemberMuteInputSerializer, responses=MemberSerializer
    )
    def put(self, request: Request, pack_id: UUID, member_id: UUID) -> Response:
        actor = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        fields = validate_input(MemberMuteInputSerializer, request.data)
        member = set_muted(actor=actor, member_id=member_id, **fields)
        return Response(serialize_member(member))


class MemberReadmissionView(APIView):
    @extend_schema(operation_id="readmitMember", request=None, responses=MemberSerializer)
    def post(self, request: Request, pack_id: UUID, member_id: UUID) -> Response:
        actor = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        return Response(serialize_member(readmit_member(actor=actor, member_id=member_id)))


class MembershipPhoneNumberView(APIView):
    @extend_schema(
        operation_id="updateOwnPhoneNumber",
        request=PhoneNumberInputSerializer,
        responses=MembershipSerializer,
    )
    def put(self, request: Request, pack_id: UUID) -> Response:
        member = get_member(user=get_request_user(request), pack_id=pack_id)
        fields = validate_input(PhoneNumberInputSerializer, request.data)
        return Response(serialize_membership(update_phone_number(member=member, **fields)))
