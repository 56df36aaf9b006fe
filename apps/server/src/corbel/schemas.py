"""The base of every API schema, and the field types that features share."""

import re
from datetime import UTC, date, datetime, timedelta
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    field_validator,
)
from pydantic.alias_generators import to_camel

MAX_ITEM_COUNT = 1000
MAX_UTC_OFFSET = timedelta(hours=14)
ISO_DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(ApiModel):
    """Base of request bodies."""

    @field_validator("*", mode="before")
    @classmethod
    def reject_oversized_collection(cls, value: object) -> object:
        """Refuse `value` before Pydantic builds one error for each of its invalid items."""
        if isinstance(value, list | dict) and len(value) > MAX_ITEM_COUNT:
            raise ValueError(f"item_count={len(value)} exceeds the limit of {MAX_ITEM_COUNT} items")
        return value

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        if isinstance(value, str) and "\0" in value:
            raise ValueError("text contains a NUL character (U+0000)")
        return value


class ErrorRead(ApiModel):
    code: str
    detail: str


def require_iso_format(value: object) -> str:
    """Refuse what Pydantic would read as a Unix timestamp, such as "20270106"."""
    if not isinstance(value, str) or not ISO_DATE_PATTERN.match(value.strip()):
        raise ValueError("date must have the format YYYY-MM-DD")
    return value.strip()


def reject_future_date(value: date) -> date:
    if value > (datetime.now(UTC) + MAX_UTC_OFFSET).date():
        raise ValueError(f"date={value} is in the future in every time zone")
    return value


Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120)]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=120)]
LongText = Annotated[str, StringConstraints(max_length=4000)]
CalendarDate = Annotated[
    date, Field(ge=date(1900, 1, 1), lt=date(2200, 1, 1)), BeforeValidator(require_iso_format)
]
ElapsedDate = Annotated[
    date,
    Field(ge=date(1900, 1, 1)),
    BeforeValidator(require_iso_format),
    AfterValidator(reject_future_date),
]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    BeforeValidator(require_iso_format),
    AfterValidator(lambda value: value.astimezone(UTC)),
]
