import os
import shutil
from contextlib import suppress
from http.client import HTTPConnection

import psutil
import pytest

from corbel.reports import worker
from corbel.reports.job import OUTPUT_FILE_NAME
from corbel.reports.rendering import WORKER_MODULE
from tests.factories import build_photo
from tests.reports.pdf_reader import ParsedPdf
from tests.utilities import wait_until

UNASSIGNED_CHARACTER = "\U0005abcd"
RIGHT_MARGIN_X = 546


def test_typst_markup_in_a_note_prints_literally(owner, project, get_visit_report):
    note = '#panic("x") *bold* _it_ $x^2$ `raw` <label> @ref // -- -> ~ \\ ] #read("job.json")'

    assert note in get_visit_report(owner.create_visit(project, note=note)).text


@pytest.mark.parametrize(
    "note",
    ["W" * 4000, "W\n" * 2000, "W\r\n\t\x0b\x1b\ufeff\ue000W"],
    ids=["one word", "many lines", "control characters"],
)
def test_extreme_note_stays_within_the_page(owner, project, get_visit_report, note):
    pdf = get_visit_report(owner.create_visit(project, note=note, date="2026-11-03"))

    texts = [page.get_textpage().get_text_bounded(right=RIGHT_MARGIN_X) for page in pdf.pages]
    assert "".join(texts).count("W") == note.count("W")


def test_bidirectional_override_does_not_reverse_text(add_snag, get_report):
    add_snag(description="\u202e\u0e33\u2028\u2764 Loose tile")

    assert "Loose tile" in get_report("snags").text


def test_character_without_a_font_is_reported(owner, project, get_visit_report, caplog):
    pdf = get_visit_report(owner.create_visit(project, note=f"Sill {UNASSIGNED_CHARACTER}"))

    assert "Some characters could not be printed" in pdf.text
    assert "no installed font" in caplog.text


def test_latin_text_and_the_rupee_sign_need_no_system_font(tmp_path):
    note = "Façade, Łódź: ₹1,400"
    data = {
        **dict.fromkeys(["title", "issue_date", "time_zone", "date", "author"], "Text"),
        "studio": {"name": "Studio", "logo": None, "contacts": []},
        "project": {"name": "Project", "client_name": "Client", "site_address": ""},
        **{"note": note, "photos": [], "snags": None},
    }
    inputs = worker.prepare_inputs({"data": data, "images": {}}, tmp_path)
    fonts = worker.load_fonts(include_system_fonts=False)

    has_missing_glyphs = worker.compile_document(tmp_path / "visit-report.typ", inputs, fonts)

    assert not has_missing_glyphs
    assert note in ParsedPdf((tmp_path / OUTPUT_FILE_NAME).read_bytes()).text


@pytest.fixture
def visit(owner, project):
    return owner.create_visit(project, [build_photo()])


@pytest.fixture
def photo_directory(settings, owner, visit):
    return settings.media_directory / owner.studio["id"] / visit["photoIds"][0]


def test_missing_photo_file_is_marked(visit, photo_directory, get_visit_report):
    shutil.rmtree(photo_directory)

    assert "Image unavailable" in get_visit_report(visit).text


def test_second_report_reuses_the_converted_photo(visit, photo_directory, get_visit_report):
    get_visit_report(visit)
    (photo_directory / "800.webp").unlink()

    assert get_visit_report(visit).list_image_sizes() == [(64, 48)]


def test_snag_photo_is_converted_before_any_report(settings, owner, add_snag):
    directory = settings.media_directory / owner.studio["id"] / add_snag()["photoIds"][0]

    assert wait_until((directory / "report.jpg").exists)


def is_worker_running():
    for process in psutil.Process().children():
        with suppress(psutil.NoSuchProcess):
            if WORKER_MODULE in process.cmdline():
                return True
    return False


@pytest.fixture
def blocked_connection(owner, visit, photo_directory):
    """A report request whose subprocess blocks, because its photo's files are FIFOs."""
    for path in list(photo_directory.iterdir()):
        path.unlink()
        os.mkfifo(path)
    connection = HTTPConnection(owner.base_url.host, owner.base_url.port)
    connection.request("GET", f"/visits/{visit['id']}/report", headers=owner.headers)
    assert wait_until(is_worker_running)
    yield connection
    connection.close()


def test_disconnection_stops_the_subprocess(blocked_connection, settings):
    blocked_connection.close()

    assert wait_until(lambda: not is_worker_running())
    assert list(settings.media_directory.glob("staging/*/job.json")) == []


@pytest.mark.usefixtures("blocked_connection")
def test_compilation_holds_no_database_connection(app):
    pool = app.state.context.session_factory.kw["bind"].pool

    assert wait_until(lambda: pool.checkedout() == 0)
    assert is_worker_running()
