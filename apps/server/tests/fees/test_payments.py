import pytest

from dev.api_client import generate_id
from dev.fee_requests import build_payment_request, create_milestone, create_payment
from tests.utilities import get_error, run_concurrently


@pytest.fixture
def milestone(owner, project):
    return create_milestone(owner, project, receivedAmount="100", receivedDate="2026-12-01")


def get_received_amount_and_date(owner):
    [milestone] = owner.list_records("milestone")
    return milestone["receivedAmount"], milestone["receivedDate"]


def test_payment_returns_the_milestone_with_the_exact_sum(owner, milestone):
    response = owner.post(**build_payment_request(milestone, amount="0.10"))

    assert response.json()["receivedAmount"] == "100.10"


def test_earlier_payment_keeps_the_latest_received_date(owner, milestone):
    create_payment(owner, milestone, date="2026-11-01")

    assert get_received_amount_and_date(owner) == ("400.00", "2026-12-01")


def test_concurrent_payments_all_count(owner, milestone):
    run_concurrently(*[lambda: create_payment(owner, milestone)] * 5)

    assert get_received_amount_and_date(owner) == ("1600.00", "2026-12-08")


@pytest.mark.parametrize("has_id", [True, False])
def test_repeated_payment_counts_once(owner, milestone, has_id):
    request = build_payment_request(milestone, id=generate_id() if has_id else None)
    headers = {} if has_id else {"Idempotency-Key": "payment"}

    for _ in range(2):
        owner.post(**request, headers=headers).raise_for_status()

    assert get_received_amount_and_date(owner) == ("400.00", "2026-12-08")


@pytest.mark.parametrize(
    ("amount", "expected_code"),
    [("0", "invalid_input"), ("-5", "invalid_input"), ("999999999999.99", "total_too_large")],
)
def test_payment_out_of_range_is_refused(owner, milestone, amount, expected_code):
    response = owner.post(**build_payment_request(milestone, amount=amount))

    assert get_error(response) == (400, expected_code)
    assert owner.list_records("payment") == []


def test_editing_a_payment_updates_its_milestone(owner, milestone):
    payment_id = create_payment(owner, milestone)

    owner.patch_json(f"/payments/{payment_id}", amount="30", date="2026-12-05")

    assert get_received_amount_and_date(owner) == ("130.00", "2026-12-05")


def test_deleting_a_payment_twice_subtracts_it_once(owner, milestone):
    payment_id = create_payment(owner, milestone)

    for _ in range(2):
        owner.delete(f"/payments/{payment_id}").raise_for_status()

    assert get_received_amount_and_date(owner) == ("100.00", "2026-12-01")


def test_edited_received_amount_includes_earlier_payments(owner, milestone):
    create_payment(owner, milestone)
    owner.patch_json(f"/milestones/{milestone['id']}", receivedAmount="250")

    create_payment(owner, milestone, amount="50")

    assert get_received_amount_and_date(owner) == ("300.00", "2026-12-08")


def test_edit_of_the_received_amount_conflicts_with_an_unseen_payment(owner, milestone):
    create_payment(owner, milestone)
    body = {"receivedAmount": "150", "previous": {"receivedAmount": "100"}}

    response = owner.patch(f"/milestones/{milestone['id']}", json=body)

    assert get_error(response) == (409, "edit_conflict")


def test_received_amount_cannot_become_negative(owner, milestone):
    payment_id = create_payment(owner, milestone)
    owner.patch_json(f"/milestones/{milestone['id']}", receivedAmount="30")

    assert get_error(owner.delete(f"/payments/{payment_id}")) == (400, "negative_total")


def test_received_date_before_a_payment_is_refused(owner, milestone):
    create_payment(owner, milestone)

    response = owner.patch(f"/milestones/{milestone['id']}", json={"receivedDate": "2026-12-07"})

    assert get_error(response) == (400, "date_before_payment")
