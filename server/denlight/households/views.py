from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.common.serializers import serialize_output, validate_input
from denlight.households.joining import create_pack, join_pack
from denlight.households.services import link_by_family_code, link_households, unlink_household
from denlight.packs.access import get_leading_member, get_member
from denlight.packs.queries import list_memberships
from denlight.packs.serializers import (
    FamilyCodeInputSerializer,
    JoinInputSerializer,
    MemberSerializer,
    MembershipSerializer,
    PackSerializer,
    RelativeInputSerializer,
    serialize_member,
    serialize_membership,
)


class PackListView(APIView):
    @extend_schema(operation_id="listMemberships", responses=MembershipSerializer(many=True))
    def get(self, request: Request) -> Response:
        memberships = list_memberships(user=get_request_user(request))
        return Response([serialize_output(MembershipSerializer, member) for member in memberships])

    @extend_schema(
        operation_id="createPack", request=PackSerializer, responses={201: MembershipSerializer}
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(PackSerializer, request.data)
        member = create_pack(user=get_request_user(request), **fields)
        return Response(serialize_membership(member), status=201)


class JoinView(APIView):
    throttle_rate = "30/hour"

    @extend_schema(
        operation_id="joinPack", request=JoinInputSerializer, responses=MembershipSerializer
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(JoinInputSerializer, request.data)
        member = join_pack(user=get_request_user(request), **fields)
        return Response(serialize_membership(member))


class MemberHouseholdView(APIView):
    @extend_schema(
        operation_id="linkHouseholds", request=RelativeInputSerializer, responses=MemberSerializer
    )
    def put(self, request: Request, pack_id: UUID, member_id: UUID) -> Response:
        actor = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        fields = validate_input(RelativeInputSerializer, request.data)
        member = link_households(actor=actor, member_id=member_id, **fields)
        return Response(serialize_member(member))

    @extend_schema(operation_id="unlinkHousehold", responses={200: MemberSerializer})
    def delete(self, request: Request, pack_id: UUID, member_id: UUID) -> Response:
        actor = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        return Response(serialize_member(unlink_household(actor=actor, member_id=member_id)))


class MembershipHouseholdView(APIView):
    throttle_rate = "30/hour"

    @extend_schema(
        operation_id="linkOwnHousehold",
        request=FamilyCodeInputSerializer,
        responses=MembershipSerializer,
    )
    def put(self, request: Request, pack_id: UUID) -> Response:
        member = get_member(user=get_request_user(request), pack_id=pack_id)
        fields = validate_input(FamilyCodeInputSerializer, request.data)
        return Response(serialize_membership(link_by_family_code(member=member, **fields)))

    @extend_schema(operation_id="unlinkOwnHousehold", responses={200: MembershipSerializer})
    def delete(self, request: Request, pack_id: UUID) -> Response:
        actor = get_member(user=get_request_user(request), pack_id=pack_id)
        member = unlink_household(actor=actor, member_id=actor.id)
        return Response(serialize_membership(member))
