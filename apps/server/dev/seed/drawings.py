"""The demo studio's drawings, and the API calls that issue one."""

from dev.api_client import ApiClient, Json, generate_id
from dev.seed.demo_media import DEMO_MEDIA_DIRECTORY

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


def read_drawing(name: str) -> bytes:
    return (DEMO_MEDIA_DIRECTORY / "drawings" / f"{name}.pdf").read_bytes()


def build_drawing_body(project: Json, **fields: object) -> Json:
    defaults = {"sheetNumber": "A-101", "title": "Ground Floor Plan"}
    return {"id": generate_id(), "projectId": project["id"], **defaults, **fields}


def create_drawing(client: ApiClient, project: Json, **fields: object) -> Json:
    return client.post_json("/drawings", **build_drawing_body(project, **fields))


def upload_revision_file(client: ApiClient, content: bytes, **fields: object) -> Json:
    """Upload `content`, and return the request body that issues it as a revision."""
    revision_id = generate_id()
    media_id = client.upload_media("drawingRevision", revision_id, content)
    return {"id": revision_id, "label": "A", "isGFC": False, "mediaId": media_id, **fields}


def create_revision(client: ApiClient, drawing: Json, content: bytes, **fields: object) -> Json:
    body = upload_revision_file(client, content, **fields)
    return client.post_json(f"/drawings/{drawing['id']}/revisions", **body)
