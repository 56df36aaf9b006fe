"""The demo studio's snags."""

from functools import cache
from io import BytesIO
from typing import NamedTuple

from PIL import Image

from dev.api_client import ApiClient, Json
from dev.seed.demo_media import get_relative_date, get_relative_time, read_photo
from dev.snag_requests import close_snag, create_snag

# The numbers are in a range that is reserved for fiction.
TILER = ("Level Tiling", "+44 7700 900101")
PAINTER = ("Fine Coat Painters", "+44 7700 900102")
JOINER = ("Joinery Works", "+44 7700 900103")


class DemoSnag(NamedTuple):
    description: str
    location: str
    contractor: tuple[str, str]
    photo_name: str
    due_day_offset: int = -3


CLOSED_SNAGS = [
    DemoSnag("Chipped tile at the threshold", "Entrance", TILER, "snag-tile-before"),
    DemoSnag("Damp mark beside the switch", "Entrance", PAINTER, "snag-paint-before"),
    DemoSnag("Hollow tile by the window", "Living room", TILER, "snag-tile-before"),
    DemoSnag("Patchy second coat", "Living room", PAINTER, "snag-paint-before"),
    DemoSnag("Grout missing at the island", "Kitchen", TILER, "snag-tile-before"),
    DemoSnag("Paint flaking near the socket", "Kitchen", PAINTER, "snag-paint-before"),
    DemoSnag("Uneven tile joint", "Hall", TILER, "snag-tile-before"),
    DemoSnag("Scuffs on the landing wall", "Stair", PAINTER, "snag-paint-before"),
    DemoSnag("Hairline crack in a tile", "Main bathroom", TILER, "snag-tile-before"),
    DemoSnag("Filler showing through", "Main bedroom", PAINTER, "snag-paint-before"),
    DemoSnag("Tile cracked at the drain", "Utility", TILER, "snag-tile-before"),
    DemoSnag("Roller marks", "Guest bedroom", PAINTER, "snag-paint-before"),
    DemoSnag("Broken tile at the step", "Courtyard", TILER, "snag-tile-before"),
    DemoSnag("Water stain behind the desk", "Study", PAINTER, "snag-paint-before"),
]
OPEN_SNAGS_BY_PROJECT = {
    "Courtyard House": [
        DemoSnag("Cracked floor tile", "Kitchen", TILER, "snag-tile-before", -2),
        DemoSnag("Stain by switch plate", "Hall", PAINTER, "snag-paint-before", 3),
        DemoSnag("Veneer edge lifting", "Living room", JOINER, "material-oak-veneer", 6),
        DemoSnag("Loose handrail", "Stair", JOINER, "visit-finished-03", 6),
    ],
    "Orchard Pavilion": [
        DemoSnag("Gap in the roof formwork", "North bay", JOINER, "visit-structure-02", 4),
    ],
}
# The revision label of A-101 and the position on it, by the snag's description.
PIN_POSITIONS = {
    "Hollow tile by the window": ("B", 0.37, 0.65),
    "Hairline crack in a tile": ("B", 0.40, 0.26),
    "Tile cracked at the drain": ("B", 0.58, 0.26),
    "Cracked floor tile": ("B", 0.585, 0.56),
    "Stain by switch plate": ("B", 0.255, 0.41),
    "Veneer edge lifting": ("B", 0.455, 0.51),
    "Loose handrail": ("A", 0.39, 0.41),
}


def seed_snags(client: ApiClient, projects: dict[str, Json]) -> None:
    for index, demo_snag in enumerate(CLOSED_SNAGS):
        snag = log_snag(
            client, projects["Courtyard House"], demo_snag, downscale_photo(demo_snag.photo_name)
        )
        after_photo = downscale_photo(demo_snag.photo_name.replace("before", "after"))
        closed_at = get_relative_time(index // 4 - 5).isoformat()
        close_snag(client, snag, after_photo, closedAt=closed_at)
    for project_name, demo_snags in OPEN_SNAGS_BY_PROJECT.items():
        for demo_snag in demo_snags:
            log_snag(client, projects[project_name], demo_snag, read_photo(demo_snag.photo_name))


def pin_snags(client: ApiClient) -> None:
    plan = next(item for item in client.list_records("drawing") if item["sheetNumber"] == "A-101")
    revision_ids = {
        revision["label"]: revision["id"]
        for revision in client.list_records("drawingRevision")
        if revision["drawingId"] == plan["id"]
    }
    for snag in client.list_records("snag"):
        if snag["description"] in PIN_POSITIONS:
            label, x, y = PIN_POSITIONS[snag["description"]]
            pin = {"revisionId": revision_ids[label], "pageNumber": 1, "x": x, "y": y}
            client.patch_json(f"/snags/{snag['id']}", pin=pin)


def log_snag(client: ApiClient, project: Json, demo_snag: DemoSnag, photo: bytes) -> Json:
    contractor_name, contractor_contact = demo_snag.contractor
    return create_snag(
        client,
        project,
        photo,
        description=demo_snag.description,
        location=demo_snag.location,
        contractorName=contractor_name,
        contractorContact=contractor_contact,
        dueDate=get_relative_date(demo_snag.due_day_offset),
        loggedAt=get_relative_time(-7).isoformat(),
    )


@cache
def downscale_photo(name: str) -> bytes:
    """Return a small copy of a demo photo, because encoding variants dominates the seed's time."""
    output = BytesIO()
    with Image.open(BytesIO(read_photo(name))) as image:
        image.thumbnail((400, 400))
        image.save(output, "JPEG", quality=90)
    return output.getvalue()
