from dev.drawing_requests import create_drawing, create_revision
from tests.factories import build_photo


def create_pin(owner, project):
    revision = create_revision(owner, create_drawing(owner, project), build_photo())
    return {"revisionId": revision["id"], "pageNumber": 1, "x": 0.1, "y": 1 / 3}
