from dev.approval_requests import build_approval_body, create_approval
from dev.drawing_requests import create_drawing, create_revision
from tests.factories import build_photo


def reference_project(owner, project, caller):
    return {"url": "/approvals", "json": build_approval_body(project)}


def reuse_approval_id(owner, project, caller):
    body = build_approval_body(caller.create_project(), id=create_approval(owner, project)["id"])
    return {"url": "/approvals", "json": body}


def reference_photo(owner, project, caller):
    body = build_approval_body(caller.create_project())
    body["photoIds"] = [owner.upload_media("approval", body["id"], build_photo())]
    return {"url": "/approvals", "json": body}


def reference_revision(owner, project, caller):
    revision = create_revision(owner, create_drawing(owner, project), build_photo())
    body = build_approval_body(caller.create_project(), revisionId=revision["id"])
    return {"url": "/approvals", "json": body}


def target_approval(owner, project, caller):
    return {"url": f"/approvals/{create_approval(owner, project)['id']}/withdraw"}


CASES = [
    ("POST /approvals", reference_project),
    ("POST /approvals", reuse_approval_id),
    ("POST /approvals", reference_photo),
    ("POST /approvals", reference_revision),
    ("POST /approvals/{approval_id}/withdraw", target_approval),
]

UNSCOPED_ROUTES = []
