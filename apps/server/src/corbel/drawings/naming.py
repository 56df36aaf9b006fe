"""A drawing's identity and display names. The app's `drawing-naming.ts` has the same rules."""

import re
import unicodedata

from corbel.drawings.models import Drawing, DrawingRevision
from corbel.media.file_names import EXTENSIONS_BY_MIME, build_file_name

TITLE_SEPARATORS = r"\s+"
SHEET_NUMBER_SEPARATORS = r"[\s._/\u2010-\u2015-]+"
BARE_LABEL_PATTERN = re.compile(r"(?![RV]\d)([A-Z]{1,2}|[A-Z]?\d[\d.]*[A-Z]?)", re.IGNORECASE)


def normalize_text(text: str, separators: str) -> str:
    """Drop case and `separators`. One between digits is significant: A1.01 is not A10.1."""
    lowercase_text = unicodedata.normalize("NFKC", text).lower()
    parts = re.split(f"(?<=[0-9]){separators}(?=[0-9])", lowercase_text)
    return " ".join(re.sub(separators, "", part) for part in parts)


def build_identity_key(sheet_number: str | None, title: str) -> str:
    sheet_key = normalize_text(sheet_number or "", SHEET_NUMBER_SEPARATORS)
    return f"{sheet_key}\n{normalize_text(title, TITLE_SEPARATORS)}"


def split_identity_key(identity_key: str) -> tuple[str, str]:
    sheet_key, _, title_key = identity_key.partition("\n")
    return sheet_key, title_key


def format_drawing_name(drawing: Drawing) -> str:
    return join_drawing_name(drawing.sheet_number, drawing.title)


def join_drawing_name(sheet_number: str | None, title: str) -> str:
    return title if sheet_number in (None, title) else f"{sheet_number} {title}"


def format_revision_label(label: str) -> str:
    """Return "Rev B" for "B". A label that explains itself ("R2", "Tender") is unchanged."""
    return f"Rev {label}" if BARE_LABEL_PATTERN.fullmatch(label) else label


def build_revision_file_name(drawing: Drawing, revision: DrawingRevision) -> str:
    suffix = format_revision_label(revision.label) + (" GFC" if revision.is_gfc else "")
    return build_file_name(format_drawing_name(drawing), EXTENSIONS_BY_MIME[revision.mime], suffix)
