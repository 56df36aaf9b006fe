from tests.drawings.factories import build_page_path, issue_drawing
from tests.factories import build_photo


def target_page(owner, project, caller):
    return {"url": build_page_path(issue_drawing(owner, project, build_photo()))}


CASES = [("GET /drawings/{drawing_id}/revisions/{revision_id}/pages/{page_number}", target_page)]

UNSCOPED_ROUTES = []
