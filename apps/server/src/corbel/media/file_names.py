"""Download file names built from users' text, safe in a header, a ZIP and any file system."""

import re
import unicodedata
from typing import Literal
from urllib.parse import quote

EXTENSIONS_BY_MIME = {"application/pdf": "pdf", "image/jpeg": "jpg", "image/png": "png"}
# File systems allow 255 bytes; the remainder is for a suffix, a counter and an extension.
MAX_STEM_BYTE_COUNT = 140
FALLBACK_STEM = "File"
RESERVED_CHARACTER_PATTERN = re.compile(r'[<>:"/\\|?*]')
# Control characters, and the bidirectional overrides that can disguise an extension.
CONTROL_CHARACTER_PATTERN = re.compile("[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")
WINDOWS_DEVICE_PATTERN = re.compile(r"(con|prn|aux|nul|com\d|lpt\d)(\.|$)", re.IGNORECASE)


def sanitize_path_segment(text: str) -> str:
    """Return `text` as the name of one file or directory."""
    text = RESERVED_CHARACTER_PATTERN.sub("-", CONTROL_CHARACTER_PATTERN.sub(" ", text))
    encoded_text = " ".join(text.split()).encode(errors="ignore")
    segment = encoded_text[:MAX_STEM_BYTE_COUNT].decode(errors="ignore")
    segment = re.sub(r"\.{2,}", ".", segment).strip(" .-")
    return f"_{segment}" if WINDOWS_DEVICE_PATTERN.match(segment) else segment or FALLBACK_STEM


def build_file_name(stem: str, extension: str, suffix: str = "") -> str:
    """Return "<stem> <suffix>.<extension>". A long `stem` is cut, and a short `suffix` is kept."""
    parts = [stem, suffix] if suffix else [stem]
    return f"{' '.join(map(sanitize_path_segment, parts))}.{extension}"


def build_content_disposition(
    file_name: str, disposition: Literal["attachment", "inline"] = "attachment"
) -> str:
    """Return an RFC 6266 header value, with an ASCII fallback for a name that needs encoding."""
    decomposed_name = unicodedata.normalize("NFKD", file_name)
    base_name = "".join(char for char in decomposed_name if not unicodedata.combining(char))
    ascii_name = re.sub(r"[^A-Za-z0-9 .,()&+'_-]", "_", base_name)
    header = f'{disposition}; filename="{ascii_name}"'
    if ascii_name == file_name:
        return header
    return f"{header}; filename*=UTF-8''{quote(file_name, safe='')}"
