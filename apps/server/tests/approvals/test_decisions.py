import re
from datetime import UTC, datetime

import pytest

from corbel.hashing import compute_keyed_hash
from dev.approval_requests import create_approval


def test_decision_stores_the_response(approval, post_decision, reload_approval):
    post_decision(approval, "rejected", name=" Meera ", comment="Too dark.\r\nAny lighter?")

    stored = reload_approval(approval)
    assert (stored["status"], stored["responderName"], stored["responderComment"]) == (
        "rejected",
        "Meera",
        "Too dark.\nAny lighter?",
    )


def test_server_stamps_the_response_time(approval, post_decision, reload_approval):
    start_time = datetime.now(UTC)

    post_decision(approval, respondedAt="2020-01-01T00:00:00Z")

    assert datetime.fromisoformat(reload_approval(approval)["respondedAt"]) >= start_time


def test_second_decision_shows_already_decided_with_the_outcome(approval, post_decision):
    post_decision(approval)

    response = post_decision(approval, "rejected")

    assert response.status_code == 409
    assert re.search(r"Already decided.*This request was approved on", response.text, re.DOTALL)


def test_decision_on_a_withdrawn_request_says_so(owner, approval, post_decision):
    owner.post_json(f"/approvals/{approval['id']}/withdraw")

    response = post_decision(approval)

    assert response.status_code == 409
    assert "This request was withdrawn" in response.text


def test_approval_records_the_chosen_option(choice, post_decision, reload_approval):
    post_decision(choice, option=choice["photoIds"][1])

    assert reload_approval(choice)["chosenPhotoId"] == choice["photoIds"][1]


def test_rejection_records_no_option(choice, post_decision, reload_approval):
    post_decision(choice, "rejected", option=choice["photoIds"][1])

    stored = reload_approval(choice)
    assert (stored["status"], stored["chosenPhotoId"]) == ("rejected", None)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"option": ""}, "Choose one option to approve."),
        ({"option": "White marble"}, "Choose one option to approve."),
        ({"decision": "withdrawn"}, "Choose Approve or Reject."),
        ({"name": "n" * 121}, "Shorten your name to 120 characters."),
        ({"comment": "c" * 4001}, "Shorten your comment to 4,000 characters."),
        ({"comment": "a\0b"}, "Your comment had a hidden character"),
    ],
)
def test_invalid_form_names_the_cause(
    choice, post_decision, reload_approval, fields, expected_message
):
    response = post_decision(choice, **{"option": choice["photoIds"][0]} | fields)

    assert (response.status_code, reload_approval(choice)["status"]) == (400, "pending")
    assert expected_message in response.text


def test_invalid_form_keeps_the_typed_text(choice, post_decision):
    html = post_decision(choice, name='Meera "M"', comment="</textarea> Honed").text

    assert 'value="Meera &#34;M&#34;"' in html
    assert "&lt;/textarea&gt; Honed</textarea>" in html


@pytest.mark.parametrize("character", ["a", "न", "👷"], ids=["1 byte", "3 bytes", "4 bytes"])
def test_comment_of_twenty_times_the_limit_is_returned_in_full(approval, post_decision, character):
    comment = character * 80_000

    assert f">{comment}</textarea>" in post_decision(approval, comment=comment).text


def test_comment_with_a_hidden_character_is_returned_without_it(approval, post_decision):
    assert ">Too dark</textarea>" in post_decision(approval, comment="Too\0 dark").text


def test_line_break_counts_as_one_character(approval, post_decision):
    assert post_decision(approval, comment="a\r\n" * 1999 + "ab").status_code == 303


@pytest.fixture
def address_hash(anonymous, settings):
    return compute_keyed_hash(settings, "responder_ip", anonymous.headers["X-Forwarded-For"])


def test_address_is_stored_only_as_a_keyed_hash(
    anonymous, approval, post_decision, database, address_hash
):
    post_decision(approval)

    query = "SELECT approvals::text FROM approvals WHERE id = %s"
    (row_text,) = database.execute(query, [approval["id"]]).fetchone()
    assert address_hash in row_text
    assert anonymous.headers["X-Forwarded-For"] not in row_text


def test_address_hash_is_not_in_the_change_feed(owner, approval, post_decision, address_hash):
    post_decision(approval)

    assert address_hash not in owner.get("/sync").text


def test_link_cannot_decide_another_projects_request(owner, post_decision):
    response = post_decision(create_approval(owner, owner.create_project()))

    assert response.status_code == 404
    assert "This is no longer here" in response.text


def test_replaced_link_cannot_decide(owner, project, approval, post_decision):
    owner.post_json(f"/projects/{project['id']}/share/regenerate")

    assert "Link no longer active" in post_decision(approval).text
