from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.feed.queries import load_feed
from denlight.feed.serializers import FeedSerializer
from denlight.packs.access import get_member


class FeedView(APIView):
    @extend_schema(operation_id="getFeed", responses={200: FeedSerializer, 304: None})
    def get(self, request: Request, pack_id: UUID) -> Response:
        member = get_member(user=get_request_user(request), pack_id=pack_id)
        body = FeedSerializer(load_feed(member=member)).data
        return Response(body, headers={"Cache-Control": "private, no-cache"})
