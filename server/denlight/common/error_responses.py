"""Renders every error as {code, message, fields?}."""

import logging
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import IntegrityError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from django.utils.deprecation import MiddlewareMixin
from psycopg.errors import DeadlockDetected, ForeignKeyViolation, LockNotAvailable
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from denlight.common.errors import AccountDeletedError, ApiError, ServerBusyError

RETRY_AFTER_SECONDS = 2

logger = logging.getLogger(__name__)


class DatabaseErrorMiddleware(MiddlewareMixin):
    """Responds with 503, not 500, to a conflict between requests or a lost connection."""

    def process_exception(self, request: HttpRequest, error: Exception) -> JsonResponse | None:
        if isinstance(error, OperationalError):
            return render_error(convert_database_error(error))
        # One request deleted a row while another referred to it, so the later commit failed.
        if isinstance(error, IntegrityError) and isinstance(error.__cause__, ForeignKeyViolation):
            logger.warning("A commit violated %s.", error.__cause__.diag.constraint_name)
            return render_error(ServerBusyError())
        return None


def convert_database_error(error: OperationalError) -> ApiError:
    if isinstance(error.__cause__, DeadlockDetected | LockNotAvailable):
        return ServerBusyError()
    logger.error("PostgreSQL failed: %s", error)
    return ApiError(503, "server_error", "The database is unavailable.")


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
    if isinstance(error, ApiError) and error.fields:
        return {"code": error.code, "message": error.message, "fields": error.fields}
    return {"code": error.get_codes(), "message": str(error.detail)}


def render_error(error: exceptions.APIException) -> JsonResponse:
    """Renders an error that REST framework's exception handler does not see."""
    headers = {"Retry-After": str(RETRY_AFTER_SECONDS)} if error.status_code == 503 else {}
    return JsonResponse(serialize_error(error), status=error.status_code, headers=headers)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(exceptions.NotFound())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "message": "Internal server error."}, status=500)
