from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.apple import verify_apple_notice
from denlight.accounts.authentication import get_request_user
from denlight.accounts.serializers import AppleNoticeInputSerializer
from denlight.common.serializers import validate_input
from denlight.deletion.accounts import apply_apple_notice, delete_account


class AccountView(APIView):
    """Needs no adult confirmation: a user who declines the age gate can still be deleted."""

    permission_classes = [IsAuthenticated]
    requires_api_version = False

    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(user=get_request_user(request))
        return Response(status=204)


@extend_schema(exclude=True)
class AppleNoticeView(APIView):
    """Receives Apple's server-to-server notifications. The payload's signature authorizes."""

    authentication_classes = []
    permission_classes = []
    requires_api_version = False
    throttle_rate = "1000/hour"

    def post(self, request: Request) -> Response:
        fields = validate_input(AppleNoticeInputSerializer, request.data)
        apply_apple_notice(verify_apple_notice(**fields))
        return Response(status=200)
