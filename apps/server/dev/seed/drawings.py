"""The demo studio's drawings."""

from dev.api_client import ApiClient, Json
from dev.drawing_requests import create_drawing, create_revision
from dev.seed.demo_media import read_drawing

# Sheet number, title, and each revision's GFC flag by its label.
DRAWINGS = [
    ("A-101", "Ground Floor Plan", {"A": False, "B": True}),
    ("A-201", "Kitchen Elevations", {"A": True}),
    ("E-101", "Lighting Layout", {"A": False}),
]


def seed_drawings(client: ApiClient, projects: dict[str, Json]) -> None:
    project = projects["Courtyard House"]
    for sheet_number, title, revisions in DRAWINGS:
        drawing = create_drawing(client, project, sheetNumber=sheet_number, title=title)
        for label, is_gfc in revisions.items():
            content = read_drawing(f"{sheet_number} {title} Rev {label}")
            create_revision(client, drawing, content, label=label, isGFC=is_gfc)
