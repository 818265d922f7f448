from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotAuthenticated
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts import services
from denlight.accounts.authentication import get_request_session, get_request_user, issue_token
from denlight.accounts.serializers import (
    SessionInputSerializer,
    SessionSerializer,
    UserSerializer,
)
from denlight.common.serializers import validate_input


class SessionView(APIView):
    permission_classes = []
    # Anonymous callers are counted per IP address, which a whole join night can share.
    throttle_rate = "1000/hour"

    @extend_schema(
        operation_id="createSession",
        auth=[],
        request=SessionInputSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        session = services.create_session(**validate_input(SessionInputSerializer, request.data))
        body = {"token": issue_token(session), "user": session.user}
        return Response(SessionSerializer(body).data)

    @extend_schema(operation_id="deleteSession", responses={204: None})
    def delete(self, request: Request) -> Response:
        if request.auth is None:
            raise NotAuthenticated
        services.revoke_session(session=get_request_session(request))
        return Response(status=204)


class OtherSessionsView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="deleteOtherSessions", responses={204: None})
    def delete(self, request: Request) -> Response:
        services.revoke_other_sessions(session=get_request_session(request))
        return Response(status=204)


class AdultConfirmationView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="confirmAdult", request=None, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        user = get_request_user(request)
        services.confirm_adult(user=user)
        return Response(UserSerializer(user).data)
