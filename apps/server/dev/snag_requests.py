"""Snag requests, for the demo seed, the benchmark and the tests."""

from dev.api_client import ApiClient, Json, generate_id


def prepare_snag_body(client: ApiClient, project: Json, photo: bytes, **fields: object) -> Json:
    """Upload `photo`, and return the body of a `POST /snags` that uses it."""
    snag_id = generate_id()
    return {
        "id": snag_id,
        "projectId": project["id"],
        "description": "Cracked floor tile",
        "contractorName": "Level Tiling",
        "photoIds": [client.upload_media("snagBefore", snag_id, photo)],
        **fields,
    }


def create_snag(client: ApiClient, project: Json, photo: bytes, **fields: object) -> Json:
    return client.post_json("/snags", **prepare_snag_body(client, project, photo, **fields))


def close_snag(client: ApiClient, snag: Json, photo: bytes, **fields: object) -> Json:
    photo_id = client.upload_media("snagAfter", snag["id"], photo)
    return client.post_json(f"/snags/{snag['id']}/close", photoIds=[photo_id], **fields)
