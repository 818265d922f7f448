from dataclasses import dataclass

from denlight.common.errors import ApiError

CLOCK_SKEW_SECONDS = 30
PROVIDER_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class Identity:
    subject: str
    client_id: str
    expiry_timestamp: int
    name: str = ""


class InvalidIdentityTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "identity_token_invalid", "The token failed verification.")


class ProviderUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(503, "provider_unavailable", "The identity provider is unreachable.")
