from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from corbel.schemas import ApiModel, RequestModel
from corbel.studios.schemas import Email, MemberRead


def remove_separators(code: str) -> str:
    return "".join(code.replace("-", " ").split())


class CodeRequest(RequestModel):
    email: Email


class CodeRequestRead(ApiModel):
    expires_in_seconds: int


class CodeVerification(RequestModel):
    email: Email
    code: Annotated[str, StringConstraints(max_length=32), AfterValidator(remove_separators)]


class SessionRevocation(RequestModel):
    session_id: UUID = Field(description="The `sid` claim of the session token.")


class SessionRead(ApiModel):
    email: str
    member: MemberRead | None


class TokenRead(SessionRead):
    token: str
