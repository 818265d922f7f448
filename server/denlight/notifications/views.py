from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.common.serializers import serialize_output, validate_input
from denlight.notifications.queries import list_notifications
from denlight.notifications.serializers import NotificationIdsSerializer, NotificationSerializer
from denlight.notifications.services import mark_notifications_read


class NotificationsView(APIView):
    @extend_schema(operation_id="listNotifications", responses=NotificationSerializer(many=True))
    def get(self, request: Request) -> Response:
        notifications = list_notifications(user=get_request_user(request))
        return Response([serialize_output(NotificationSerializer, row) for row in notifications])


class ReadNotificationsView(APIView):
    @extend_schema(
        operation_id="markNotificationsRead",
        request=NotificationIdsSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        values = validate_input(NotificationIdsSerializer, request.data)
        mark_notifications_read(user=get_request_user(request), **values)
        return Response(status=204)
