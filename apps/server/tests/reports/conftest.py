from functools import partial

import pytest

from dev.approval_requests import build_request_path
from dev.snag_requests import create_snag
from tests.factories import build_photo
from tests.reports.pdf_reader import download_pdf


@pytest.fixture
def get_report(owner, project):
    return lambda name, **params: download_pdf(
        owner, f"/projects/{project['id']}/reports/{name}", **params
    )


@pytest.fixture
def get_visit_report(owner):
    return lambda visit, **params: download_pdf(owner, f"/visits/{visit['id']}/report", **params)


@pytest.fixture
def add_snag(owner, project):
    return partial(create_snag, owner, project, photo=build_photo())


@pytest.fixture
def decide_approval(anonymous, project):
    return lambda approval, **fields: anonymous.post(
        build_request_path(project, approval),
        data={"decision": "approved", **fields},
        follow_redirects=True,
    ).raise_for_status()
