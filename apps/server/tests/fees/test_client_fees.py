import re

import pytest

from dev.fee_requests import create_milestone


def show_fees(owner, project):
    owner.patch_json(f"/projects/{project['id']}", showFeesToClient=True)


def get_page_text(response):
    return " ".join(re.sub(r"<[^>]+>", " ", response.text).split())


@pytest.mark.parametrize("suffix", ["", "/fees", "/fees?page=2"])
def test_hidden_fees_leave_the_response_unchanged(owner, project, anonymous, link_path, suffix):
    expected_html = anonymous.get(link_path + suffix).text

    create_milestone(owner, project)

    assert anonymous.get(link_path + suffix).text == expected_html


def test_credit_is_a_negative_balance(owner, project, anonymous, link_path):
    create_milestone(owner, project, billedAmount="1000", receivedAmount="1500")
    show_fees(owner, project)

    assert "Balance −500.00" in get_page_text(anonymous.get(link_path))


def test_fees_of_another_project_are_left_out(owner, project, anonymous, link_path):
    create_milestone(owner, project)
    create_milestone(owner, owner.create_project(), name="Joinery details")
    show_fees(owner, project)

    text = get_page_text(anonymous.get(link_path))

    assert "Balance 1,000.00" in text
    assert "Joinery details" not in text


def test_disabled_link_shows_no_fees(owner, project, anonymous, link_path):
    create_milestone(owner, project)
    owner.patch_json(f"/projects/{project['id']}", showFeesToClient=True, shareEnabled=False)

    assert "Link no longer active" in anonymous.get(f"{link_path}/fees").text
