"""CSV files that Excel opens with the right encoding, and in which text stays text."""

import csv
import re
import unicodedata
from collections.abc import Iterable, Sequence
from datetime import date, datetime
from decimal import Decimal
from io import StringIO
from zoneinfo import ZoneInfo

Cell = str | int | bool | Decimal | date | datetime | None

TEXT_PREFIX = "'"
FORMULA_PATTERN = re.compile(r"[\t\r\n]|\s*[=+\-@]")
CONSTANT_PATTERN = re.compile(r"true|false|#n/a|#[a-z/0]+[!?]", re.IGNORECASE)
# The words that can occur in a value that Excel reads as a number, a date or a time.
NUMERIC_WORD_PATTERN = re.compile(
    r"jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?"
    r"|oct(ober)?|nov(ember)?|dec(ember)?|[ap]m|rs",
    re.IGNORECASE,
)
# An exponent, the separator of an ISO time, or a one-letter "am" or "pm".
NUMERIC_LETTER_PATTERN = re.compile(r"(?<=\d)([et](?=[-+]?\d)| [ap]$)", re.IGNORECASE)
WORD_PATTERN = re.compile(r"[^\W\d_]+")


def is_interpreted(text: str) -> bool:
    """Return whether a spreadsheet would read `text` as a formula, number, date or constant."""
    text = unicodedata.normalize("NFKC", text)
    if FORMULA_PATTERN.match(text) or CONSTANT_PATTERN.fullmatch(text.strip()):
        return True
    words = WORD_PATTERN.finditer(NUMERIC_LETTER_PATTERN.sub("", text))
    has_digit = re.search(r"\d", text) is not None
    return has_digit and all(NUMERIC_WORD_PATTERN.fullmatch(word[0]) for word in words)


def format_cell(value: Cell, time_zone: str) -> str:
    match value:
        case None:
            return ""
        case bool():
            return "Yes" if value else "No"
        case str():
            return TEXT_PREFIX + value if is_interpreted(value) else value
        case datetime():
            return value.astimezone(ZoneInfo(time_zone)).strftime("%Y-%m-%d %H:%M:%S")
        case _:
            return str(value)


def encode_csv(rows: Iterable[Sequence[Cell]], time_zone: str) -> bytes:
    output = StringIO()
    csv.writer(output).writerows([format_cell(cell, time_zone) for cell in row] for row in rows)
    # Without a byte order mark, Excel decodes the file with the system's legacy code page.
    return output.getvalue().encode("utf-8-sig")
