from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.common.serializers import validate_input
from denlight.deletion.households import remove_households
from denlight.deletion.members import leave_pack, remove_member
from denlight.deletion.packs import delete_pack
from denlight.deletion.serializers import HouseholdRemovalInputSerializer
from denlight.packs.access import get_leading_member, get_member


class PackView(APIView):
    @extend_schema(operation_id="deletePack", responses={204: None})
    def delete(self, request: Request, pack_id: UUID) -> Response:
        delete_pack(actor=get_member(user=get_request_user(request), pack_id=pack_id))
        return Response(status=204)


class MemberView(APIView):
    @extend_schema(operation_id="removeMember", responses={204: None})
    def delete(self, request: Request, pack_id: UUID, member_id: UUID) -> Response:
        actor = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        remove_member(actor=actor, member_id=member_id)
        return Response(status=204)


class HouseholdRemovalView(APIView):
    @extend_schema(
        operation_id="removeHouseholds",
        request=HouseholdRemovalInputSerializer,
        responses={204: None},
    )
    def post(self, request: Request, pack_id: UUID) -> Response:
        actor = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        fields = validate_input(HouseholdRemovalInputSerializer, request.data)
        remove_households(actor=actor, **fields)
        return Response(status=204)


class MembershipView(APIView):
    @extend_schema(operation_id="leavePack", responses={204: None})
    def delete(self, request: Request, pack_id: UUID) -> Response:
        leave_pack(member=get_member(user=get_request_user(request), pack_id=pack_id))
        return Response(status=204)
