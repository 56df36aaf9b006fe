import hashlib

import pytest

from dev.approval_requests import create_approval
from dev.drawing_requests import create_drawing, create_revision
from dev.fee_requests import create_milestone, create_payment
from dev.snag_requests import close_snag
from tests.drawings.factories import REVISION_A, issue_drawing
from tests.factories import build_photo
from tests.snags.factories import create_pin


@pytest.mark.parametrize(
    ("name", "message"),
    [
        ("snags", "No snags are open."),
        ("approvals", "No decisions have been recorded."),
        ("fees", "No fees have been recorded."),
        ("handover", "No drawings have been issued."),
    ],
)
def test_empty_document_has_the_letterhead_and_no_client_link(get_report, project, name, message):
    pdf = get_report(name)

    expected_texts = ["Studio Verandah", "Courtyard House", "Page 1 of", message]
    assert set(pdf.find_texts(*expected_texts, project["shareToken"])) == set(expected_texts)
    assert project["shareToken"].encode() not in pdf.content
    assert pdf.pages[0].get_size() == pytest.approx((595, 842), abs=1)


def test_visit_report_has_the_note_author_and_photos(owner, project, get_visit_report):
    owner.set_display_name("Meera Rao")
    photos = [build_photo((64, 48)), build_photo((48, 64))]

    pdf = get_visit_report(owner.create_visit(project, photos, date="2026-11-03"))

    expected_texts = ["Tuesday, 3 November 2026", "Meera Rao", "Second coat done."]
    assert pdf.find_texts(*expected_texts) == expected_texts
    assert pdf.list_image_sizes() == [(64, 48), (48, 64)]


def test_visit_report_omits_the_email_of_an_author_without_a_name(owner, project, get_visit_report):
    assert "@" not in get_visit_report(owner.create_visit(project)).text


def test_visit_report_omits_snags_by_default(owner, project, add_snag, get_visit_report):
    add_snag(loggedAt="2026-11-03T06:00:00Z")

    pdf = get_visit_report(owner.create_visit(project, date="2026-11-03"))

    assert pdf.find_texts("Snags", "Cracked floor tile") == []


def test_visit_report_lists_the_snags_of_the_studios_day(
    owner, project, add_snag, get_visit_report
):
    add_snag(description="Logged after midnight", loggedAt="2026-11-02T19:00:00Z")
    add_snag(description="Logged the next day", loggedAt="2026-11-03T19:00:00Z")
    snag = add_snag(description="Repaired that day", loggedAt="2026-10-01T06:00:00Z")
    close_snag(owner, snag, build_photo(), closedAt="2026-11-03T06:00:00Z")

    pdf = get_visit_report(owner.create_visit(project, date="2026-11-03"), includeSnags=True)

    expected_texts = ["Logged after midnight", "Repaired that day"]
    assert pdf.find_texts(*expected_texts, "Logged the next day") == expected_texts


def test_snag_list_groups_by_location(add_snag, get_report):
    add_snag(description="Loose handle")
    add_snag(description="Chipped sill", location="Room 10", dueDate="2026-11-03")
    add_snag(description="Paint run", location="Room 2")
    add_snag(description="Dented door", location="room  10")

    expected_texts = ["Room 2", "Paint run", "Room 10", "Overdue", "Chipped sill"]
    expected_texts += ["Due 3 November 2026", "Dented door", "No location", "Loose handle"]
    assert get_report("snags").find_texts(*expected_texts, "room 10") == expected_texts


@pytest.mark.parametrize("include_closed", [False, True])
def test_snag_list_has_closed_snags_on_request(owner, add_snag, get_report, include_closed):
    close_snag(owner, add_snag(), build_photo())

    pdf = get_report("snags", includeClosed=include_closed)

    assert ("Cracked floor tile" in pdf.text) is include_closed


def test_contractor_list_has_only_their_snags_and_pins(owner, project, add_snag, get_report):
    pin = create_pin(owner, project)
    lighting = issue_drawing(owner, project, build_photo(), sheetNumber="E-101", title="Lighting")
    add_snag(contractorName="Bright Electric", description="Dead socket", pin=pin)
    add_snag(contractorName="Bright Electric", pin=pin | {"revisionId": lighting["id"]})
    add_snag(contractorName="LÉVEL  tiling", description="Hollow tile", pin=pin)

    pdf = get_report("snags", contractor="Level Tiling")

    expected_texts = ["Hollow tile", "A-101, see page 2"]
    private_texts = ["Bright Electric", "Dead socket", "E-101"]
    assert pdf.find_texts(*expected_texts, *private_texts) == expected_texts
    assert "number. 3 Snag list" in pdf.page_texts[1]


def test_approval_register_records_each_decision(owner, project, decide_approval, get_report):
    revision = issue_drawing(owner, project)
    approval = create_approval(owner, project, type="drawing", revisionId=revision["id"])
    decide_approval(approval, name="Asha Menon", comment="Go ahead.")
    withdrawn = create_approval(owner, project, title="Earlier idea")
    owner.post_json(f"/approvals/{withdrawn['id']}/withdraw")
    owner.patch_json("/studio", timeZone="Europe/London")

    expected_texts = ["Asha Menon", "Go ahead.", " IST", "A-101 Ground Floor Plan, Rev A"]
    expected_texts.append(hashlib.sha256(REVISION_A).hexdigest())
    assert get_report("approvals").find_texts(*expected_texts, "Earlier idea") == expected_texts


def test_fee_statement_lists_milestones_and_payments(owner, project, get_report):
    milestone = create_milestone(owner, project, billedAmount="150000", receivedAmount="9700")
    create_payment(owner, milestone)

    expected_texts = [
        "Total (INR) 1,50,000.00 10,000.00 1,40,000.00",
        "8 December 2026 Concept design 300.00",
        "No date Concept design 9,700.00",
    ]
    assert get_report("fees").find_texts(*expected_texts) == expected_texts


def test_handover_pack_has_current_records_and_no_contacts(
    owner, project, add_snag, decide_approval, get_report
):
    drawing = create_drawing(owner, project)
    for label in "AB":
        create_revision(owner, drawing, build_photo(), label=label)
    decide_approval(create_approval(owner, project, title="Oak flooring"))
    close_snag(owner, add_snag(contractorContact="+44 7700 900101"), build_photo((30, 40)))

    pdf = get_report("handover")

    expected_texts = ["Rev B", "Oak flooring", "Cracked floor tile", "Before", "After"]
    assert pdf.find_texts(*expected_texts, "Rev A", "900101") == expected_texts
    assert pdf.list_image_sizes()[-2:] == [(64, 48), (30, 40)]


def test_handover_cover_comes_from_a_visible_visit(owner, project, get_report):
    owner.create_visit(project, [build_photo((64, 48))], date="2026-11-03")
    owner.create_visit(project, [build_photo((30, 40))], visibleToClient=False)

    assert get_report("handover").list_image_sizes() == [(64, 48)]


@pytest.mark.parametrize("show_fees", [False, True])
def test_handover_pack_has_fees_only_if_the_client_sees_them(owner, project, get_report, show_fees):
    create_milestone(owner, project)
    owner.patch_json(f"/projects/{project['id']}", showFeesToClient=show_fees)

    fee_texts = ["Fees", "1,000.00", "Concept design"]
    assert get_report("handover").find_texts(*fee_texts) == (fee_texts if show_fees else [])


@pytest.mark.parametrize("params", [{"contractor": " "}, {"includeClosed": "maybe"}])
def test_invalid_filter_is_refused(owner, project, params):
    response = owner.get(f"/projects/{project['id']}/reports/snags", params=params)

    assert response.status_code == 400
