from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.accounts.serializers import (
    LanguageInputSerializer,
    UserInputSerializer,
    UserSerializer,
)
from denlight.common.serializers import serialize_output, validate_input
from denlight.profiles.services import change_language, rename_user


class ProfileView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getProfile", responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(serialize_output(UserSerializer, get_request_user(request)))

    @extend_schema(
        operation_id="updateProfile", request=UserInputSerializer, responses=UserSerializer
    )
    def put(self, request: Request) -> Response:
        user = get_request_user(request)
        rename_user(user=user, **validate_input(UserInputSerializer, request.data))
        return Response(UserSerializer(user).data)


class LanguageView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="updateLanguage", request=LanguageInputSerializer, responses=UserSerializer
    )
    def put(self, request: Request) -> Response:
        user = get_request_user(request)
        change_language(user=user, **validate_input(LanguageInputSerializer, request.data))
        return Response(UserSerializer(user).data)
