"""Approval requests, for the demo seed, the benchmark and the tests."""

from dev.api_client import ApiClient, Json, generate_id


def build_request_path(project: Json, approval: Json) -> str:
    return f"/c/{project['shareToken']}/approvals/{approval['id']}"


def build_approval_body(project: Json, **fields: object) -> Json:
    return {
        "id": generate_id(),
        "projectId": project["id"],
        "type": "material",
        "title": "Bar counter finish",
        "description": "",
        "photoIds": [],
        **fields,
    }


def create_approval(client: ApiClient, project: Json, **fields: object) -> Json:
    return client.post_json("/approvals", **build_approval_body(project, **fields))


def create_choice(
    client: ApiClient, project: Json, photos_by_label: dict[str, bytes], **fields: object
) -> Json:
    """Create a material request whose photos are alternatives."""
    approval_id = generate_id()
    labels = {
        client.upload_media("approval", approval_id, photo): label
        for label, photo in photos_by_label.items()
    }
    return create_approval(
        client, project, id=approval_id, photoIds=list(labels), optionLabels=labels, **fields
    )
