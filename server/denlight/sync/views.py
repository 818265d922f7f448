from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_session, get_request_user
from denlight.common.limits import MAX_BATCH_SIZE
from denlight.common.serializers import validate_input
from denlight.packs.access import get_leading_member
from denlight.sync.pull import load_change_page
from denlight.sync.push import apply_batch
from denlight.sync.serializers import (
    BatchResultSerializer,
    BatchSerializer,
    ChangePageSerializer,
    PullQuerySerializer,
)

# The app ends a batch before the change that would take it past 330,000 characters.
FULL_BATCH_BYTES = 250_000


class ChangesView(APIView):
    @extend_schema(
        operation_id="pullChanges", parameters=[PullQuerySerializer], responses=ChangePageSerializer
    )
    def get(self, request: Request, pack_id: UUID) -> Response:
        member = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        query = validate_input(PullQuerySerializer, request.query_params)
        return Response(ChangePageSerializer(load_change_page(pack=member.pack, **query)).data)

    @extend_schema(
        operation_id="pushChanges", request=BatchSerializer, responses=BatchResultSerializer
    )
    def post(self, request: Request, pack_id: UUID) -> Response:
        member = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        batch = validate_input(BatchSerializer, request.data)
        body_bytes = int(request.headers.get("Content-Length") or 0)
        is_full_batch = len(batch["changes"]) == MAX_BATCH_SIZE or body_bytes >= FULL_BATCH_BYTES
        applied_batch = apply_batch(
            sender=member,
            session_id=get_request_session(request).id,
            is_full_batch=is_full_batch,
            **batch,
        )
        return Response(BatchResultSerializer(applied_batch).data)
