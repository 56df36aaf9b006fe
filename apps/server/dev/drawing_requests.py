"""Drawing requests, for the demo seed, the benchmark and the tests."""

from dev.api_client import ApiClient, Json, generate_id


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
