from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.common.serializers import validate_input
from denlight.events.access import get_managed_household
from denlight.notices.queries import load_notices
from denlight.notices.serializers import (
    PackNoticesSerializer,
    ReceiptsInputSerializer,
    ToldMarksInputSerializer,
)
from denlight.notices.services import record_receipts, set_told_marks
from denlight.packs.access import get_leading_member, get_member


class NoticesView(APIView):
    @extend_schema(operation_id="getNotices", responses=PackNoticesSerializer)
    def get(self, request: Request, pack_id: UUID) -> Response:
        get_leading_member(user=get_request_user(request), pack_id=pack_id)
        return Response(PackNoticesSerializer(load_notices(pack_id=pack_id)).data)


class ReceiptsView(APIView):
    @extend_schema(
        operation_id="recordReceipts", request=ReceiptsInputSerializer, responses={204: None}
    )
    def post(self, request: Request, pack_id: UUID) -> Response:
        member = get_member(user=get_request_user(request), pack_id=pack_id)
        record_receipts(member=member, **validate_input(ReceiptsInputSerializer, request.data))
        return Response(status=204)


class ToldMarksView(APIView):
    @extend_schema(
        operation_id="setToldMarks", request=ToldMarksInputSerializer, responses={204: None}
    )
    def put(self, request: Request, pack_id: UUID, household_id: UUID) -> Response:
        user = get_request_user(request)
        set_told_marks(
            leader=get_leading_member(user=user, pack_id=pack_id),
            household=get_managed_household(user=user, pack_id=pack_id, household_id=household_id),
            **validate_input(ToldMarksInputSerializer, request.data),
        )
        return Response(status=204)
