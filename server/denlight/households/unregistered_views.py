from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.common.serializers import validate_input
from denlight.households import unregistered
from denlight.packs.access import get_leading_member
from denlight.packs.serializers import (
    HouseholdInputSerializer,
    HouseholdProfileSerializer,
    MemberIdInputSerializer,
    MemberSerializer,
    serialize_member,
)


class UnregisteredHouseholdView(APIView):
    @extend_schema(
        operation_id="saveUnregisteredHousehold",
        request=HouseholdInputSerializer,
        responses=HouseholdProfileSerializer,
    )
    def put(self, request: Request, pack_id: UUID, household_id: UUID) -> Response:
        actor = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        fields = validate_input(HouseholdInputSerializer, request.data)
        profile = unregistered.save_household(actor=actor, household_id=household_id, **fields)
        return Response(HouseholdProfileSerializer(profile).data)

    @extend_schema(operation_id="deleteUnregisteredHousehold", responses={204: None})
    def delete(self, request: Request, pack_id: UUID, household_id: UUID) -> Response:
        actor = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        unregistered.delete_household(actor=actor, household_id=household_id)
        return Response(status=204)


class HouseholdPageLinkView(APIView):
    @extend_schema(
        operation_id="replaceHouseholdPage", request=None, responses=HouseholdProfileSerializer
    )
    def post(self, request: Request, pack_id: UUID, household_id: UUID) -> Response:
        actor = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        profile = unregistered.replace_page(actor=actor, household_id=household_id)
        return Response(HouseholdProfileSerializer(profile).data)

    @extend_schema(operation_id="revokeHouseholdPage", responses={200: HouseholdProfileSerializer})
    def delete(self, request: Request, pack_id: UUID, household_id: UUID) -> Response:
        actor = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        profile = unregistered.revoke_page(actor=actor, household_id=household_id)
        return Response(HouseholdProfileSerializer(profile).data)


class HouseholdMemberView(APIView):
    @extend_schema(
        operation_id="linkUnregisteredHousehold",
        request=MemberIdInputSerializer,
        responses=MemberSerializer,
    )
    def put(self, request: Request, pack_id: UUID, household_id: UUID) -> Response:
        actor = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        fields = validate_input(MemberIdInputSerializer, request.data)
        member = unregistered.link_member(actor=actor, household_id=household_id, **fields)
        return Response(serialize_member(member))
