"""The job file, through which an API worker instructs `corbel.reports.worker`."""

from typing import Literal, TypedDict

JOB_FILE_NAME = "job.json"
OUTPUT_FILE_NAME = "document.pdf"

ImageKind = Literal["photo", "sheet", "cover", "logo"]


class ImageSource(TypedDict):
    kind: ImageKind
    # None for an image that could not be rendered.
    path: str | None


class Job(TypedDict):
    template: str
    data: dict[str, object]
    images: dict[str, ImageSource]
