import re
import unicodedata
from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from natsort import natsorted
from sqlalchemy import select

from corbel.database import get_current_time
from corbel.drawings.client_view import load_drawings
from corbel.formatting import format_date
from corbel.reports.document import Content, Document, ImageRegistry
from corbel.reports.scope import ProjectScope
from corbel.snags.models import Snag, SnagStatus


async def build_snag_list(
    scope: ProjectScope, contractor_name: str | None, include_closed: bool
) -> Document:
    images = ImageRegistry(scope)
    snags = await list_snags(scope)
    if contractor_name is not None:
        name_key = normalize_name(contractor_name)
        snags = [snag for snag in snags if normalize_name(snag.contractor_name) == name_key]
    listed_snags = [snag for snag in snags if include_closed or is_open(snag)]
    content: Content = {
        "contractor_name": contractor_name,
        "counts": count_snags(scope, snags),
        "locations": describe_locations(scope, images, listed_snags),
        "sheets": await describe_sheets(scope, images, listed_snags),
    }
    return Document("snag-list.typ", "Snag list", content, images)


async def list_snags(scope: ProjectScope) -> Sequence[Snag]:
    query = select(Snag).filter_by(project_id=scope.project.id).order_by(Snag.number)
    return (await scope.session.scalars(query)).all()


def normalize_name(name: str | None) -> str:
    """Drop case, Latin accents and repeated spaces, as the app's `normalizeName` does."""
    unaccented_name = re.sub("[\u0300-\u036f]", "", unicodedata.normalize("NFKD", name or ""))
    return " ".join(unaccented_name.lower().split())


def is_open(snag: Snag) -> bool:
    return snag.status == SnagStatus.OPEN


def is_overdue(scope: ProjectScope, snag: Snag) -> bool:
    today = scope.get_local_date(get_current_time())
    return is_open(snag) and snag.due_date is not None and snag.due_date < today


def count_snags(scope: ProjectScope, snags: Sequence[Snag]) -> dict[str, int]:
    open_count = sum(map(is_open, snags))
    overdue_count = sum(is_overdue(scope, snag) for snag in snags)
    return {"open": open_count, "overdue": overdue_count, "closed": len(snags) - open_count}


def describe_snag(scope: ProjectScope, images: ImageRegistry, snag: Snag) -> Content:
    # A reopened snag keeps the after photos of the repair that was not accepted.
    after_photo_ids = [] if is_open(snag) else snag.after_photo_ids
    return {
        "number": snag.number,
        "description": snag.description,
        "location": snag.location,
        "contractor_name": snag.contractor_name,
        "status": "overdue" if is_overdue(scope, snag) else snag.status,
        "logged_date": scope.format_local_date(snag.logged_at),
        "due_date": snag.due_date and format_date(snag.due_date),
        "closed_date": snag.closed_at and scope.format_local_date(snag.closed_at),
        "before_photos": [images.add_photo(photo_id) for photo_id in snag.photo_ids],
        "after_photos": [images.add_photo(photo_id) for photo_id in after_photo_ids],
    }


def describe_locations(
    scope: ProjectScope, images: ImageRegistry, snags: Sequence[Snag]
) -> list[Content]:
    """Group `snags` by location, in natural order, with those that have none last."""
    groups: dict[str, list[Snag]] = defaultdict(list)
    for snag in snags:
        groups[normalize_name(snag.location)].append(snag)
    return [
        {
            "name": groups[key][0].location or "No location",
            "snags": [describe_snag(scope, images, snag) for snag in groups[key]],
        }
        for key in natsorted(groups, key=lambda key: (not key, key))
    ]


async def describe_sheets(
    scope: ProjectScope, images: ImageRegistry, snags: Sequence[Snag]
) -> list[Content]:
    """Describe each page that holds a pin of `snags`, on the revision where it was placed."""
    pins: dict[UUID, dict[int, list[Content]]] = defaultdict(lambda: defaultdict(list))
    for snag in snags:
        if snag.pin_revision_id and snag.pin_page_number:
            pins[snag.pin_revision_id][snag.pin_page_number].append(
                {"number": snag.number, "x": snag.pin_x, "y": snag.pin_y, "is_open": is_open(snag)}
            )
    drawings = await load_drawings(scope.session, list(pins))
    return [
        {
            "name": f"{drawing.name}, {drawing.revision_label}"
            + (f", page {page_number}" if drawing.media.page_count > 1 else ""),
            "short_name": drawing.drawing.sheet_number or drawing.drawing.title,
            "is_superseded": drawing.revision.superseded_at is not None,
            "image": images.add_sheet(drawing.media, page_number),
            "pins": page_pins,
        }
        for drawing in natsorted(drawings, key=lambda item: (item.name, item.revision.label))
        for page_number, page_pins in sorted(pins[drawing.revision.id].items())
    ]
