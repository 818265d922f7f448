from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_session, get_request_user
from denlight.common.serializers import serialize_output, validate_input
from denlight.sync.access import get_syncing_member
from denlight.sync.pull import load_change_page
from denlight.sync.push import apply_batch, find_applied_batch
from denlight.sync.serializers import (
    BatchIdSerializer,
    BatchResultSerializer,
    BatchSerializer,
    ChangePageSerializer,
    PullQuerySerializer,
)


class ChangesView(APIView):
    @extend_schema(
        operation_id="pullChanges", parameters=[PullQuerySerializer], responses=ChangePageSerializer
    )
    def get(self, request: Request, pack_id: UUID) -> Response:
        member = get_syncing_member(user=get_request_user(request), pack_id=pack_id)
        query = validate_input(PullQuerySerializer, request.query_params)
        page = load_change_page(pack=member.pack, **query)
        return Response(serialize_output(ChangePageSerializer, page))

    @extend_schema(
        operation_id="pushChanges", request=BatchSerializer, responses=BatchResultSerializer
    )
    def post(self, request: Request, pack_id: UUID) -> Response:
        member = get_syncing_member(user=get_request_user(request), pack_id=pack_id)
        # An applied batch keeps its result, even if an upgrade has since made its body invalid.
        batch_id = validate_input(BatchIdSerializer, request.data)["batch_id"]
        applied_batch = find_applied_batch(pack_id=pack_id, batch_id=batch_id) or apply_batch(
            sender=member,
            session_id=get_request_session(request).id,
            **validate_input(BatchSerializer, request.data),
        )
        return Response(serialize_output(BatchResultSerializer, applied_batch))
