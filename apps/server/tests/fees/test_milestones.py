import pytest

from dev.fee_requests import build_milestone_body, create_milestone, create_payment
from tests.utilities import get_error

INVALID_AMOUNTS = [
    ("-1", "is negative"),
    ("1.234", "more than 2 decimal places"),
    ("1000000000000", "exceeds the limit"),
    pytest.param("9" * 5000, "exceeds the limit", id="5000 digits"),
    *[
        (value, "decimal string")
        for value in ("NaN", "Infinity", "1e3", "1,000", "", "५", 0.1, None)
    ],
]


def test_amounts_have_two_decimals(owner, project):
    milestone = create_milestone(owner, project, billedAmount="1000.5", receivedAmount="-0")

    assert (milestone["billedAmount"], milestone["receivedAmount"]) == ("1000.50", "0.00")


def test_milestone_has_the_currency_of_its_studio(owner, project):
    assert create_milestone(owner, project)["currency"] == "INR"


@pytest.mark.parametrize(("amount", "expected_cause"), INVALID_AMOUNTS)
def test_invalid_amount_is_refused_with_its_cause(owner, project, amount, expected_cause):
    body = build_milestone_body(project, billedAmount=amount)
    path = f"/milestones/{create_milestone(owner, project)['id']}"

    for response in (owner.post("/milestones", json=body), owner.patch(path, json=body)):
        assert get_error(response) == (400, "invalid_input")
        assert expected_cause in response.json()["detail"]


@pytest.mark.parametrize("field_name", ["billedAmount", "receivedAmount"])
def test_project_total_over_the_limit_is_refused(owner, project, field_name):
    create_milestone(owner, project, **{field_name: "999999999999.99"})

    response = owner.post("/milestones", json=build_milestone_body(project, **{field_name: "0.01"}))

    assert get_error(response) == (400, "total_too_large")
    assert len(owner.list_records("milestone")) == 1


def test_deleting_a_project_deletes_its_milestones_and_payments(owner, project):
    create_payment(owner, create_milestone(owner, project))

    owner.delete(f"/projects/{project['id']}").raise_for_status()

    assert owner.list_records("milestone") + owner.list_records("payment") == []
