from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.deletion.accounts import delete_account


class AccountView(APIView):
    """Needs no adult confirmation: a user who declines the age gate can still be deleted."""

    permission_classes = [IsAuthenticated]
    requires_api_version = False

    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(user=get_request_user(request))
        return Response(status=204)
