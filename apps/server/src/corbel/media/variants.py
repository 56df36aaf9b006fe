"""The sizes at which an image is stored, and their file names."""

from enum import IntEnum

FULL_SIZE_FILE_NAME = "full"


class VariantWidth(IntEnum):
    SMALL = 400
    MEDIUM = 800
    LARGE = 1280


def get_file_name(width: VariantWidth | None) -> str:
    return FULL_SIZE_FILE_NAME if width is None else f"{width}.webp"


def get_cropped_file_name(width: VariantWidth) -> str:
    return f"cropped-{get_file_name(width)}"
