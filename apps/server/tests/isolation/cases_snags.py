from dev.snag_requests import close_snag, create_snag, prepare_snag_body
from tests.factories import build_photo
from tests.snags.factories import create_pin

PHOTO = build_photo()


def reference_project(owner, project, caller):
    return {"url": "/snags", "json": prepare_snag_body(caller, project, PHOTO)}


def reuse_snag_id(owner, project, caller):
    snag_id = create_snag(owner, project, PHOTO)["id"]
    body = prepare_snag_body(caller, caller.create_project(), PHOTO, id=snag_id)
    return {"url": "/snags", "json": body}


def reference_before_photo(owner, project, caller):
    photo_ids = create_snag(owner, project, PHOTO)["photoIds"]
    body = prepare_snag_body(caller, caller.create_project(), PHOTO, photoIds=photo_ids)
    return {"url": "/snags", "json": body}


def reference_revision_on_create(owner, project, caller):
    body = prepare_snag_body(caller, caller.create_project(), PHOTO, pin=create_pin(owner, project))
    return {"url": "/snags", "json": body}


def reference_revision_on_edit(owner, project, caller):
    snag = create_snag(caller, caller.create_project(), PHOTO)
    return {"url": f"/snags/{snag['id']}", "json": {"pin": create_pin(owner, project)}}


def target_snag(owner, project, caller):
    snag = create_snag(owner, project, PHOTO)
    return {"url": f"/snags/{snag['id']}", "json": {"description": "Edited"}}


def target_open_snag(owner, project, caller):
    snag = create_snag(owner, project, PHOTO)
    photo_id = owner.upload_media("snagAfter", snag["id"], PHOTO)
    return {"url": f"/snags/{snag['id']}/close", "json": {"photoIds": [photo_id]}}


def reference_after_photo(owner, project, caller):
    snag = create_snag(caller, caller.create_project(), PHOTO)
    return target_open_snag(owner, project, caller) | {"url": f"/snags/{snag['id']}/close"}


def target_closed_snag(owner, project, caller):
    snag = close_snag(owner, create_snag(owner, project, PHOTO), PHOTO)
    return {"url": f"/snags/{snag['id']}/reopen"}


CASES = [
    ("POST /snags", reference_project),
    ("POST /snags", reuse_snag_id),
    ("POST /snags", reference_before_photo),
    ("POST /snags", reference_revision_on_create),
    ("PATCH /snags/{snag_id}", reference_revision_on_edit),
    ("PATCH /snags/{snag_id}", target_snag),
    ("DELETE /snags/{snag_id}", target_snag),
    ("POST /snags/{snag_id}/close", target_open_snag),
    ("POST /snags/{snag_id}/close", reference_after_photo),
    ("POST /snags/{snag_id}/reopen", target_closed_snag),
]

UNSCOPED_ROUTES = []
