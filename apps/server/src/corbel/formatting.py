"""Dates as clients read them."""

from datetime import date

from babel import dates

LOCALE = "en_GB"


def format_date(value: date) -> str:
    return dates.format_date(value, "d MMMM y", locale=LOCALE)


def format_weekday_date(value: date) -> str:
    return dates.format_date(value, "EEEE, d MMMM y", locale=LOCALE)
