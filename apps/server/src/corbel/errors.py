"""Errors that the API answers with. `detail` is technical; the app words each `code` for users."""


class ApiError(Exception):
    status_code = 500

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(code, detail)
        self.code = code
        self.detail = detail


class InvalidInputError(ApiError):
    status_code = 400


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class ContentTooLargeError(ApiError):
    status_code = 413


class RateLimitError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
