from rest_framework.exceptions import APIException, AuthenticationFailed


class ApiError(APIException):
    """An expected refusal. Clients branch on `code`; `message` is for developers."""

    def __init__(self, status_code: int, code: str, message: str) -> None:
        super().__init__(message, code)
        self.status_code = status_code
        self.code = code
        self.message = message


class AccountDeletedError(AuthenticationFailed):
    """The bearer token belongs to an account that was deleted."""
