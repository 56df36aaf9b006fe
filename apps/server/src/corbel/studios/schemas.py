import re
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from babel.numbers import list_currencies
from pydantic import (
    MISSING,
    AfterValidator,
    BeforeValidator,
    EmailStr,
    StringConstraints,
    computed_field,
)

from corbel.media.models import build_remote_url
from corbel.schemas import RequestModel
from corbel.studios.models import MemberRole, Plan
from corbel.sync.schemas import RecordChange, RecordRead

CURRENCIES = list_currencies()
TIME_ZONES_BY_LOWERCASE_NAME = {name.lower(): name for name in available_timezones()}
PHONE_PATTERN = re.compile(r"\(?\+?([ ()./-]*[0-9]){5,17}\)?")


def validate_currency(currency: str) -> str:
    if currency not in CURRENCIES:
        raise ValueError(f"currency={currency!r} is not an ISO 4217 code")
    return currency


def normalize_time_zone(time_zone: str) -> str:
    if time_zone.lower() not in TIME_ZONES_BY_LOWERCASE_NAME:
        raise ValueError(f"timeZone={time_zone!r} is not an IANA time zone")
    return TIME_ZONES_BY_LOWERCASE_NAME[time_zone.lower()]


def validate_phone(phone: str) -> str:
    if not PHONE_PATTERN.fullmatch(phone):
        raise ValueError(f"contactPhone={phone!r} is not one phone number of 5 to 17 digits")
    return phone


def strip_whitespace(value: object) -> object:
    return value.strip() if isinstance(value, str) else value


def normalize_email(email: str) -> str:
    if "=?" in email:
        raise ValueError("email contains an RFC 2047 encoded word, which names another mailbox")
    return email.lower()


Email = Annotated[EmailStr, BeforeValidator(strip_whitespace), AfterValidator(normalize_email)]
Phone = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=40), AfterValidator(validate_phone)
]
StudioName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=80)]
Currency = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_upper=True, max_length=3),
    AfterValidator(validate_currency),
]
TimeZone = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=64),
    AfterValidator(normalize_time_zone),
]


class StudioCreate(RequestModel):
    id: UUID
    name: StudioName
    currency: Currency
    time_zone: TimeZone


class StudioFields(RequestModel):
    name: StudioName | MISSING = MISSING
    currency: Currency | MISSING = MISSING
    time_zone: TimeZone | MISSING = MISSING
    contact_phone: Phone | MISSING | None = MISSING
    contact_email: Email | MISSING | None = MISSING


class StudioUpdate(StudioFields):
    logo_id: UUID | MISSING | None = MISSING
    previous: StudioFields | None = None


class StudioRead(RecordRead):
    name: str
    currency: str
    time_zone: str
    logo_id: UUID | None
    contact_phone: str | None
    contact_email: str | None
    plan: Plan

    @computed_field
    def logo_url(self) -> str | None:
        return build_remote_url(self.logo_id) if self.logo_id else None


class MemberRead(RecordRead):
    studio_id: UUID
    email: str
    display_name: str | None
    role: MemberRole
    is_active: bool


class StudioChange(RecordChange):
    type: Literal["studio"] = "studio"
    record: StudioRead | None


class MemberChange(RecordChange):
    type: Literal["member"] = "member"
    record: MemberRead | None
