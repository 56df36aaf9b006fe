import codecs
import csv
import shutil
from io import BytesIO, StringIO
from zipfile import ZipFile

import pytest

from corbel.export.csv_files import format_cell
from dev.approval_requests import create_choice
from dev.drawing_requests import create_drawing, create_revision
from dev.fee_requests import create_milestone
from dev.snag_requests import close_snag
from tests.drawings.factories import REVISION_A, REVISION_B, issue_drawing
from tests.factories import build_photo
from tests.snags.factories import create_pin


@pytest.fixture
def get_export(owner, project):
    path = f"/projects/{project['id']}/export"
    return lambda: ZipFile(BytesIO(owner.get(path).raise_for_status().content))


def read_rows(archive, name):
    content = archive.read(f"Records/{name}.csv")
    assert content.startswith(codecs.BOM_UTF8)
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"), newline="")))


def list_names(archive, prefix):
    return sorted(name for name in archive.namelist() if name.startswith(prefix))


def test_export_files_every_photo_by_date(owner, project, add_snag, get_export):
    owner.create_visit(project, [build_photo()], date="2026-11-03")
    owner.create_visit(project, [build_photo()], date="2026-11-03", visibleToClient=False)
    snag = add_snag(loggedAt="2026-11-03T19:00:00Z")
    close_snag(owner, snag, build_photo(), closedAt="2026-11-09T06:00:00Z")

    assert list_names(get_export(), "Photos/") == [
        "Photos/2026-11-03/Visit 01 (2).jpg",
        "Photos/2026-11-03/Visit 01.jpg",
        "Photos/2026-11-04/Snag 1 before 01.jpg",
        "Photos/2026-11-09/Snag 1 after 01.jpg",
    ]


def test_export_has_every_revision_byte_for_byte(owner, project, get_export):
    drawing = create_drawing(owner, project)
    create_revision(owner, drawing, REVISION_A)
    create_revision(owner, drawing, REVISION_B, label="B", isGFC=True)

    archive = get_export()

    contents = [archive.read(row["File"]) for row in read_rows(archive, "Drawings")]
    assert contents == [REVISION_A, REVISION_B]


def test_title_cannot_leave_its_directory(owner, project, get_export):
    issue_drawing(owner, project, build_photo(), sheetNumber=None, title="../../Plan")

    assert list_names(get_export(), "Drawings/") == ["Drawings/Plan/Plan Rev A.jpg"]


def test_note_survives_the_export(owner, project, get_export):
    note = 'रसोई, "north" wall\n₹1,400; done'
    owner.create_visit(project, note=note)

    assert read_rows(get_export(), "Visits")[0]["Note"] == note


def test_text_is_escaped_and_amounts_stay_numbers(owner, project, get_export):
    create_milestone(owner, project, name="=1+1", receivedAmount="1500")

    [row] = read_rows(get_export(), "Milestones")

    assert (row["Milestone"], row["Outstanding"]) == ("'=1+1", "-500.00")


def test_snag_row_locates_its_pin(owner, project, add_snag, get_export):
    add_snag(pin=create_pin(owner, project))

    [row] = read_rows(get_export(), "Snags")

    assert row["Pin"] == "A-101 Ground Floor Plan Rev A.jpg, page 1, 10.0% across, 33.3% down"


def test_export_has_no_share_token_or_other_project(owner, project, get_export):
    create_choice(owner, project, {"Marble": build_photo(), "Oak": build_photo()})
    owner.create_visit(owner.create_project(name="Garden Flat"), note="Garden Flat note")

    archive = get_export()

    content = b"".join(map(archive.read, archive.namelist()))
    texts = ["Marble", project["shareToken"], "Garden Flat"]
    assert [text for text in texts if text.encode() in content] == ["Marble"]


def test_missing_file_is_listed(owner, project, settings, get_export):
    visit = owner.create_visit(project, [build_photo()], date="2026-11-03")
    shutil.rmtree(settings.media_directory / owner.studio["id"] / visit["photoIds"][0])

    assert read_rows(get_export(), "Missing files") == [{"File": "Photos/2026-11-03/Visit 01.jpg"}]


@pytest.mark.parametrize(
    "text",
    [
        *["=SUM(A1)", " =1", "＝1+1", "@name", "- item", "\tcell", "+91 98450 00000"],
        *["007", "9845000000000000", "1E5", "50%", "(12)", "₹500", "Rs. 500", "TRUE", "#N/A"],
        *["1-2", "3/4", "10:30", "9 am", "Mar 1", "2-SEPT", "2026-11-03T10:00"],
    ],
)
def test_text_that_excel_would_interpret_is_prefixed(text):
    assert format_cell(text, "UTC") == f"'{text}"


@pytest.mark.parametrize("text", ["", "A-101", "E-101", "P1", "May", "2 coats done", "a = b"])
def test_plain_text_is_unchanged(text):
    assert format_cell(text, "UTC") == text
