"""Dates and amounts as clients read them, on the page and in documents."""

from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel import dates, numbers

LOCALE = "en_GB"


def format_date(value: date) -> str:
    return dates.format_date(value, "d MMMM y", locale=LOCALE)


def format_weekday_date(value: date) -> str:
    return dates.format_date(value, "EEEE, d MMMM y", locale=LOCALE)


def format_local_date(instant: datetime, time_zone: str) -> str:
    return format_date(instant.astimezone(ZoneInfo(time_zone)).date())


def format_local_time(instant: datetime, time_zone: str) -> str:
    """Return, for example, "7 January 2027, 6:42 pm IST"."""
    local_time = instant.astimezone(ZoneInfo(time_zone))
    clock_time = dates.format_time(local_time.time(), "h:mm a", locale=LOCALE).lower()
    abbreviation = local_time.strftime("%Z")
    zone_name = abbreviation if abbreviation.isalpha() else f"UTC{abbreviation}"
    return f"{format_date(local_time.date())}, {clock_time} {zone_name}"


def format_amount(amount: Decimal, currency: str) -> str:
    pattern = "#,##,##0.00" if currency == "INR" else "#,##0.00"
    sign = "−" if amount < 0 else ""
    return sign + numbers.format_decimal(abs(amount), pattern, locale=LOCALE)
