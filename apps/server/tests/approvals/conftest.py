import pytest

from dev.approval_requests import build_request_path, create_approval, create_choice
from dev.drawing_requests import create_drawing, create_revision
from tests.factories import build_photo


@pytest.fixture
def approval(owner, project):
    return create_approval(owner, project)


@pytest.fixture
def choice(owner, project):
    photos = {"White marble": build_photo(color="white"), "Oak veneer": build_photo(color="tan")}
    return create_choice(owner, project, photos)


@pytest.fixture
def drawing(owner, project):
    return create_drawing(owner, project)


@pytest.fixture
def revision(owner, drawing):
    return create_revision(owner, drawing, build_photo())


@pytest.fixture
def drawing_approval(owner, project, revision):
    return create_approval(
        owner, project, type="drawing", title="Layout", revisionId=revision["id"]
    )


@pytest.fixture
def post_decision(anonymous, project):
    def post_form(approval, decision="approved", **fields):
        path = build_request_path(project, approval)
        return anonymous.post(path, data={"decision": decision, **fields})

    return post_form


@pytest.fixture
def get_page(anonymous, project):
    return lambda approval: anonymous.get(build_request_path(project, approval))


@pytest.fixture
def reload_approval(owner):
    return lambda approval: next(
        record for record in owner.list_records("approval") if record["id"] == approval["id"]
    )
