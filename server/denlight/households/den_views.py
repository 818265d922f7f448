from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.common.serializers import validate_input
from denlight.households.member_dens import update_household_dens, update_position
from denlight.packs.access import get_leading_member, get_member
from denlight.packs.serializers import (
    DensInputSerializer,
    MemberSerializer,
    MembershipSerializer,
    PositionInputSerializer,
    serialize_member,
    serialize_membership,
)


class MembershipDensView(APIView):
    @extend_schema(
        operation_id="updateOwnDens", request=DensInputSerializer, responses=MembershipSerializer
    )
    def put(self, request: Request, pack_id: UUID) -> Response:
        member = get_member(user=get_request_user(request), pack_id=pack_id)
        fields = validate_input(DensInputSerializer, request.data)
        member = update_household_dens(actor=member, member_id=member.id, **fields)
        return Response(serialize_membership(member))


class MemberDensView(APIView):
    @extend_schema(
        operation_id="updateHouseholdDens", request=DensInputSerializer, responses=MemberSerializer
    )
    def put(self, request: Request, pack_id: UUID, member_id: UUID) -> Response:
        actor = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        fields = validate_input(DensInputSerializer, request.data)
        member = update_household_dens(actor=actor, member_id=member_id, **fields)
        return Response(serialize_member(member))


class MemberPositionView(APIView):
    @extend_schema(
        operation_id="updateMemberPosition",
        request=PositionInputSerializer,
        responses=MemberSerializer,
    )
    def put(self, request: Request, pack_id: UUID, member_id: UUID) -> Response:
        actor = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        fields = validate_input(PositionInputSerializer, request.data)
        member = update_position(actor=actor, member_id=member_id, **fields)
        return Response(serialize_member(member))
