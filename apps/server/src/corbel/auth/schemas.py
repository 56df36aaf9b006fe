from typing import Annotated

from pydantic import AfterValidator, EmailStr, StringConstraints

from corbel.schemas import ApiModel, RequestModel
from corbel.studios.schemas import MemberRead


def remove_separators(code: str) -> str:
    return "".join(code.replace("-", " ").split())


Email = Annotated[EmailStr, AfterValidator(lambda email: email.lower())]


class CodeRequest(RequestModel):
    email: Email


class CodeRequestRead(ApiModel):
    expires_in_seconds: int


class CodeVerification(RequestModel):
    email: Email
    code: Annotated[str, StringConstraints(max_length=32), AfterValidator(remove_separators)]


class SessionRead(ApiModel):
    email: str
    member: MemberRead | None


class TokenRead(SessionRead):
    token: str
