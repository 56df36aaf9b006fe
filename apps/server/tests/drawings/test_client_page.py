import re
from io import BytesIO
from zipfile import ZipFile

import pytest

from corbel.drawings import client_view
from dev.drawing_requests import create_drawing, create_revision, upload_revision_file
from tests.drawings.factories import REVISION_A, REVISION_B, issue_drawing
from tests.factories import build_photo


@pytest.fixture
def image_revision(owner, project):
    """Unlike a PDF, a small image starts no subprocess."""
    return issue_drawing(owner, project, build_photo())


@pytest.fixture
def revisions(owner, project):
    drawing = create_drawing(owner, project)
    return [
        create_revision(owner, drawing, REVISION_A, label="A"),
        create_revision(owner, drawing, REVISION_B, label="B", isGFC=True),
    ]


def list_drawing_names(response):
    return re.findall(r'aria-label="Download ([^"]+)"', response.text)


def read_archive(response):
    archive = ZipFile(BytesIO(response.raise_for_status().content))
    return {name: archive.read(name) for name in archive.namelist()}


def test_acceptance_6_page_shows_only_revision_b_marked_gfc(anonymous, link_path, revisions):
    page = anonymous.get(link_path).text

    assert (">Rev B<" in page, ">GFC<" in page, "Rev A" in page) == (True, True, False)


def test_download_is_byte_for_byte(anonymous, link_path, revisions):
    assert anonymous.get(f"{link_path}/media/{revisions[1]['mediaId']}").content == REVISION_B


def test_download_is_named_after_its_revision(anonymous, link_path, revisions):
    response = anonymous.get(f"{link_path}/media/{revisions[1]['mediaId']}")

    assert '"A-101 Ground Floor Plan Rev B GFC.pdf"' in response.headers["Content-Disposition"]


def test_download_name_follows_a_rename_and_is_header_safe(owner, revisions):
    owner.patch_json(f"/drawings/{revisions[0]['drawingId']}", title='Café "1/2"\r\nX: y')

    assert owner.get(revisions[0]["fileUrl"]).headers["Content-Disposition"] == (
        'inline; filename="A-101 Cafe -1-2- X- y Rev A.pdf"; '
        "filename*=UTF-8''A-101%20Caf%C3%A9%20-1-2-%20X-%20y%20Rev%20A.pdf"
    )


def test_superseded_file_is_served_only_to_the_studio(owner, anonymous, link_path, revisions):
    assert anonymous.get(f"{link_path}/media/{revisions[0]['mediaId']}").status_code == 404
    assert owner.get(revisions[0]["fileUrl"]).content == REVISION_A


def test_another_projects_link_does_not_serve_the_file(owner, anonymous, image_revision):
    token = owner.create_project()["shareToken"]

    assert anonymous.get(f"/c/{token}/media/{image_revision['mediaId']}").status_code == 404
    assert anonymous.get(f"/c/{token}/drawings.zip").status_code == 404


def test_drawing_without_a_revision_is_not_shown(owner, project, anonymous, link_path):
    create_drawing(owner, project)
    upload_revision_file(owner, build_photo())

    assert "Current drawings" not in anonymous.get(link_path).text


def test_drawings_are_paginated_in_natural_order(owner, project, anonymous, link_path, monkeypatch):
    monkeypatch.setattr(client_view, "DRAWINGS_PER_PAGE", 3)
    for sheet_number in (None, "E-1", "A-10", "a9", "A-2"):
        issue_drawing(owner, project, build_photo(), sheetNumber=sheet_number, title="Plan")

    pages = [anonymous.get(link_path), anonymous.get(f"{link_path}/drawings?page=2")]

    assert [list_drawing_names(page) for page in pages] == [
        ["A-2 Plan", "a9 Plan", "A-10 Plan"],
        ["E-1 Plan", "Plan"],
    ]


def test_title_stays_text(owner, project, anonymous, link_path):
    issue_drawing(owner, project, build_photo(), title='"><b>Plan</b>')

    assert "<b>" not in anonymous.get(link_path).text


def test_archive_holds_only_current_revisions(anonymous, link_path, revisions):
    response = anonymous.get(f"{link_path}/drawings.zip")

    assert read_archive(response) == {"A-101 Ground Floor Plan Rev B GFC.pdf": REVISION_B}


def test_archive_is_named_after_the_project(anonymous, link_path, image_revision):
    response = anonymous.get(f"{link_path}/drawings.zip")

    assert '"Courtyard House drawings.zip"' in response.headers["Content-Disposition"]


def test_archive_names_are_flat_unique_and_short(owner, project, anonymous, link_path):
    for title in ("../Plan", "Plan?", "न" * 120):
        issue_drawing(owner, project, build_photo(), sheetNumber=None, title=title)

    names = list(read_archive(anonymous.get(f"{link_path}/drawings.zip")))

    assert names == ["Plan Rev A.jpg", "Plan Rev A (2).jpg", f"{'न' * 46} Rev A.jpg"]


def test_disabled_link_serves_no_archive(owner, project, anonymous, link_path, image_revision):
    owner.patch_json(f"/projects/{project['id']}", shareEnabled=False)

    assert anonymous.get(f"{link_path}/drawings.zip").status_code == 404
