"""Each function adds records that have files, and returns the path that deletes them."""

from dev.approval_requests import build_request_path, create_choice
from dev.drawing_requests import create_drawing, create_revision
from dev.fee_requests import create_milestone, create_payment
from dev.snag_requests import close_snag, create_snag
from tests.drawings.factories import REVISION_B
from tests.factories import build_photo


def add_visit(client, project):
    return f"/visits/{client.create_visit(project, [build_photo()])['id']}"


def add_drawing(client, project):
    drawing = create_drawing(client, project)
    create_revision(client, drawing, build_photo(), label="A")
    create_revision(client, drawing, REVISION_B, label="B")
    return f"/drawings/{drawing['id']}"


def add_snag(client, project):
    snag = close_snag(client, create_snag(client, project, build_photo()), build_photo())
    return f"/snags/{snag['id']}"


def add_every_record_type(client, project):
    for add_record in (add_visit, add_drawing, add_snag):
        add_record(client, project)
    approval = create_choice(client, project, {"Oak": build_photo()})
    form = {"decision": "approved", "option": approval["photoIds"][0]}
    request_path = build_request_path(project, approval)
    client.post(request_path, data=form, follow_redirects=True).raise_for_status()
    create_payment(client, create_milestone(client, project))
    return f"/projects/{project['id']}"
