from typing import TYPE_CHECKING

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from denlight.accounts.authentication import get_request_user

if TYPE_CHECKING:
    from rest_framework.views import APIView


class IsConfirmedAdult(BasePermission):
    code = "adult_confirmation_required"
    message = "The account has no adultConfirmedAt."

    def has_permission(self, request: Request, view: "APIView") -> bool:
        return get_request_user(request).adult_confirmed_at is not None
