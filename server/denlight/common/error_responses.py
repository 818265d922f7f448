"""Renders every error as {code, message, fields?}."""

from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from denlight.common.errors import AccountDeletedError


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, RequestDataTooBig):
        return Response({"code": "body_too_large", "message": "Request body exceeds 2 MB."}, 413)
    if isinstance(error, Http404):
        error = exceptions.NotFound()
    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        response.data = serialize_error(error)
    return response


def serialize_error(error: exceptions.APIException) -> dict[str, Any]:
    if isinstance(error, exceptions.ValidationError):
        return {"code": "invalid", "message": "Request validation failed.", "fields": error.detail}
    if isinstance(error, AccountDeletedError):
        return {"code": "account_deleted", "message": "The account of the token was deleted."}
    if isinstance(error, exceptions.AuthenticationFailed | exceptions.NotAuthenticated):
        return {"code": "session_expired", "message": "Bearer token is missing or invalid."}
    return {"code": error.get_codes(), "message": str(error.detail)}


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(serialize_error(exceptions.NotFound()), status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "message": "Internal server error."}, status=500)
