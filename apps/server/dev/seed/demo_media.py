"""Files and dates for the demo studio."""

from datetime import datetime, timedelta
from pathlib import Path

DEMO_MEDIA_DIRECTORY = Path(__file__).parent.parent / "demo-media"


def read_photo(name: str) -> bytes:
    return (DEMO_MEDIA_DIRECTORY / "photos" / f"{name}.jpg").read_bytes()


def read_drawing(name: str) -> bytes:
    return (DEMO_MEDIA_DIRECTORY / "drawings" / f"{name}.pdf").read_bytes()


def get_relative_time(day_offset: int) -> datetime:
    return datetime.now().astimezone() + timedelta(days=day_offset)


def get_relative_date(day_offset: int) -> str:
    return get_relative_time(day_offset).date().isoformat()
