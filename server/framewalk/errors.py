import enum
from http import HTTPStatus
from typing import ClassVar


class ErrorCode(enum.StrEnum):
    """The reason for a refusal. The app shows its own translated text for each code."""

    # Any route
    FORBIDDEN = "forbidden"
    ID_CONFLICT = "id_conflict"
    INTERNAL_ERROR = "internal_error"
    INVALID_CURSOR = "invalid_cursor"
    INVALID_REQUEST = "invalid_request"
    NOT_FOUND = "not_found"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"
    UNAUTHENTICATED = "unauthenticated"

    # Accounts
    EMAIL_TAKEN = "email_taken"
    HANDLE_TAKEN = "handle_taken"
    INVALID_CREDENTIALS = "invalid_credentials"
    MAGIC_LINK_INVALID = "magic_link_invalid"
    USER_NOT_FOUND = "user_not_found"
    WRONG_PASSWORD = "wrong_password"

    # Media
    IMAGE_CORRUPT = "image_corrupt"
    IMAGE_FORMAT_UNSUPPORTED = "image_format_unsupported"
    IMAGE_TOO_MANY_PIXELS = "image_too_many_pixels"
    MEDIA_NOT_FOUND = "media_not_found"

    # Framies and matches
    ACCURACY_TOO_LOW = "accuracy_too_low"
    FRAMIE_NOT_FOUND = "framie_not_found"
    FRAMIE_POSITION_LOCKED = "framie_position_locked"
    MATCH_NOT_FOUND = "match_not_found"
    MATCH_RADIUS_EXCEEDED = "match_radius_exceeded"

    # Adventures
    ADVENTURE_NOT_DRAFT = "adventure_not_draft"
    ADVENTURE_NOT_FOUND = "adventure_not_found"
    TOO_FEW_STOPS = "too_few_stops"
    TOO_MANY_STOPS = "too_many_stops"

    # Collections, follows and moderation
    COLLECTION_EMPTY = "collection_empty"
    COLLECTION_NOT_FOUND = "collection_not_found"
    SELF_TARGET = "self_target"
    USER_BLOCKED = "user_blocked"


class ApiError(Exception):
    status_code: ClassVar[HTTPStatus]

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, message)


class RateLimitedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, message: str, *, retry_after_s: int) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, message)
        self.headers["Retry-After"] = str(retry_after_s)
