import hashlib
import re

from dev.approval_requests import create_approval
from dev.drawing_requests import create_revision
from dev.seed.demo_media import read_drawing
from tests.drawings.factories import issue_drawing
from tests.factories import build_photo


def extract_record(response):
    return re.search(r'id="record".*receipt-actions', response.text, re.DOTALL).group()


def test_receipt_lists_the_request_and_the_response(choice, post_decision, get_page):
    post_decision(choice, option=choice["photoIds"][1], name="Meera", comment="<b>Matt</b>")

    entries = dict(re.findall(r"<dt>(.*?)</dt><dd.*?>(.*?)</dd>", get_page(choice).text))

    assert [
        entries[term] for term in ("Request", "Decision", "Option chosen", "Name", "Comment")
    ] == ["Bar counter finish", "Approved", "Oak veneer", "Meera", "&lt;b&gt;Matt&lt;/b&gt;"]


def test_receipt_has_the_hash_of_each_served_photo(
    anonymous, link_path, choice, post_decision, get_page
):
    photos = [anonymous.get(f"{link_path}/media/{photo_id}") for photo_id in choice["photoIds"]]

    post_decision(choice, "rejected")

    expected_hashes = [hashlib.sha256(photo.content).hexdigest() for photo in photos]
    assert re.findall(r"<code>(\w+)</code>", get_page(choice).text) == expected_hashes


def test_receipt_has_the_hash_of_the_uploaded_pdf(owner, project, drawing, post_decision, get_page):
    content = read_drawing("A-101 Ground Floor Plan Rev A")
    revision = create_revision(owner, drawing, content)
    approval = create_approval(owner, project, type="drawing", revisionId=revision["id"])

    post_decision(approval)

    assert hashlib.sha256(content).hexdigest() in get_page(approval).text


def test_receipt_is_unchanged_by_later_edits(
    owner, project, drawing, drawing_approval, post_decision, get_page
):
    post_decision(drawing_approval)
    expected_record = extract_record(get_page(drawing_approval))

    create_revision(owner, drawing, build_photo(color="blue"), label="B")
    owner.patch_json(f"/drawings/{drawing['id']}", title="Renamed", sheetNumber="A-900")
    owner.patch_json(f"/projects/{project['id']}", name="Renamed")
    owner.patch_json("/studio", name="Renamed", timeZone="Europe/London")

    assert "A-101 Ground Floor Plan, Rev A" in expected_record
    assert extract_record(get_page(drawing_approval)) == expected_record


def test_approved_revision_is_not_served_once_superseded(
    owner, anonymous, link_path, drawing, revision, drawing_approval, post_decision
):
    post_decision(drawing_approval)

    create_revision(owner, drawing, build_photo(), label="B")

    assert anonymous.get(f"{link_path}/media/{revision['mediaId']}").status_code == 404


def test_withdrawn_requests_photos_are_not_served(owner, anonymous, link_path, choice):
    owner.post_json(f"/approvals/{choice['id']}/withdraw")

    assert anonymous.get(f"{link_path}/media/{choice['photoIds'][0]}").status_code == 404


def test_withdrawn_requests_title_is_on_no_page(owner, anonymous, link_path, approval, get_page):
    owner.post_json(f"/approvals/{approval['id']}/withdraw")

    assert approval["title"] not in anonymous.get(link_path).text + get_page(approval).text


def test_truncated_request_link_gets_a_page(approval, get_page):
    assert "This is no longer here" in get_page({"id": approval["id"][:20]}).text


def test_pages_list_pending_requests_before_decisions(
    owner, anonymous, project, link_path, post_decision
):
    approvals = [create_approval(owner, project, title=f"Item {index}") for index in range(12)]
    for approval in approvals[1:]:
        post_decision(approval)

    pages = [anonymous.get(path).text for path in (link_path, f"{link_path}/approvals?page=2")]

    assert [" ".join(re.findall(r">Item (\d+)</h3>", html)) for html in pages] == [
        "0 11 10 9 8 7 6 5 4 3",
        "2 1",
    ]


def test_drawing_titled_with_its_sheet_number_is_named_once(owner, project, get_page):
    revision = issue_drawing(owner, project, build_photo(), sheetNumber="A-101", title="A-101")

    page = get_page(create_approval(owner, project, type="drawing", revisionId=revision["id"])).text

    assert ("A-101, Rev A" in page, "A-101 A-101" in page) == (True, False)
