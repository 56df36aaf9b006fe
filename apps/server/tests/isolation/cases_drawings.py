from dev.drawing_requests import (
    build_drawing_body,
    create_drawing,
    create_revision,
    upload_revision_file,
)
from tests.factories import build_photo


def reference_project(owner, project, caller):
    return {"url": "/drawings", "json": build_drawing_body(project)}


def reuse_drawing_id(owner, project, caller):
    body = build_drawing_body(caller.create_project(), id=create_drawing(owner, project)["id"])
    return {"url": "/drawings", "json": body}


def target_drawing(owner, project, caller):
    return {"url": f"/drawings/{create_drawing(owner, project)['id']}", "json": {"title": "Roof"}}


def build_revision_request(drawing, body):
    return {"url": f"/drawings/{drawing['id']}/revisions", "json": body}


def revise_drawing(owner, project, caller):
    body = upload_revision_file(caller, build_photo())
    return build_revision_request(create_drawing(owner, project), body)


def reference_file(owner, project, caller):
    body = upload_revision_file(owner, build_photo())
    return build_revision_request(create_drawing(caller, caller.create_project()), body)


def reuse_revision_id(owner, project, caller):
    revision = create_revision(owner, create_drawing(owner, project), build_photo())
    body = upload_revision_file(caller, build_photo(), id=revision["id"])
    return build_revision_request(create_drawing(caller, caller.create_project()), body)


CASES = [
    ("POST /drawings", reference_project),
    ("POST /drawings", reuse_drawing_id),
    ("PATCH /drawings/{drawing_id}", target_drawing),
    ("DELETE /drawings/{drawing_id}", target_drawing),
    ("POST /drawings/{drawing_id}/revisions", revise_drawing),
    ("POST /drawings/{drawing_id}/revisions", reference_file),
    ("POST /drawings/{drawing_id}/revisions", reuse_revision_id),
]

UNSCOPED_ROUTES = []
