from rest_framework.exceptions import APIException, AuthenticationFailed


class ApiError(APIException):
    """An expected rejection. Clients branch on `code`; `message` is for developers."""

    def __init__(
        self, status_code: int, code: str, message: str, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(message, code)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.fields = fields


class ServerBusyError(ApiError):
    """A lock timed out. Nothing was written, so the client can send any request again."""

    def __init__(self) -> None:
        super().__init__(503, "server_busy", "Another request holds a lock that this one needs.")


class AccountDeletedError(AuthenticationFailed):
    """The bearer token belongs to an account that was deleted."""
