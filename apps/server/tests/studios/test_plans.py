import pytest

from corbel.cli import run_command
from dev.api_client import generate_id
from dev.receipts import generate_receipt
from tests.utilities import get_error, run_concurrently


def post_project(client, **fields):
    body = {"id": generate_id(), "name": "Third", "clientName": "Client", **fields}
    return client.post("/projects", json=body)


def post_receipt(client, receipt):
    return client.post("/studio/plan", json={"receipt": receipt})


@pytest.fixture
def active_projects(owner):
    return [owner.create_project(), owner.create_project()]


@pytest.fixture
def run_set_plan(settings, monkeypatch):
    def run_with_arguments(*arguments):
        monkeypatch.setenv("DATABASE_URL", settings.database_url)
        monkeypatch.setattr("sys.argv", ["corbel", "set-plan", *arguments])
        run_command()

    return run_with_arguments


def test_third_active_project_is_refused(owner, active_projects):
    assert get_error(post_project(owner)) == (409, "plan_limit")


def test_ten_simultaneous_creates_leave_two_active_projects(owner):
    responses = run_concurrently(*[lambda: post_project(owner)] * 10)

    assert sorted(response.status_code for response in responses) == [200] * 2 + [409] * 8
    assert len(owner.get("/projects").json()) == 2


def test_reactivation_is_refused_at_the_limit(owner, active_projects):
    archived = owner.create_project(status="archived")

    response = owner.patch(f"/projects/{archived['id']}", json={"status": "active"})

    assert get_error(response) == (409, "plan_limit")


def test_repeated_create_succeeds_at_the_limit(owner, active_projects):
    assert post_project(owner, id=active_projects[0]["id"]).json() == active_projects[0]


def test_archiving_allows_another_project(owner, active_projects):
    owner.patch_json(f"/projects/{active_projects[0]['id']}", status="archived")

    assert post_project(owner).status_code == 200


def test_verified_receipt_lifts_the_limit(owner, active_projects):
    owner.upgrade_to_pro()

    assert post_project(owner).status_code == 200


def test_lapsed_plan_refuses_only_further_projects(owner, active_projects, run_set_plan):
    owner.upgrade_to_pro()
    third = owner.create_project()

    run_set_plan(owner.email, "free")

    assert owner.patch_json(f"/projects/{third['id']}", name="B", status="active")["name"] == "B"
    assert get_error(post_project(owner)) == (409, "plan_limit")


def test_plan_cannot_be_set_by_an_edit(owner):
    assert owner.patch_json("/studio", plan="pro")["plan"] == "free"


def test_invalid_receipt_is_refused(owner):
    assert get_error(post_receipt(owner, "pro")) == (400, "invalid_receipt")


def test_only_the_owner_redeems_a_receipt(teammate):
    assert get_error(post_receipt(teammate, generate_receipt())) == (403, "owner_required")


def test_one_receipt_upgrades_one_studio(owner, other_owner):
    receipt = generate_receipt()

    responses = run_concurrently(
        lambda: post_receipt(owner, receipt), lambda: post_receipt(other_owner, receipt)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_receipt_of_a_deleted_studio_can_be_restored(owner, other_owner):
    receipt = generate_receipt()
    post_receipt(owner, receipt)
    owner.delete("/studio")

    assert post_receipt(other_owner, receipt).json()["plan"] == "pro"


def test_operator_plan_change_reaches_the_feed(owner, run_set_plan):
    cursor = owner.get("/sync").json()["cursor"]

    run_set_plan(owner.email.upper(), "Pro")

    changes = owner.get("/sync", params={"cursor": cursor}).json()["changes"]
    assert [change["record"]["plan"] for change in changes] == ["pro"]


def test_operator_command_names_an_unknown_email(run_set_plan):
    with pytest.raises(SystemExit, match="nobody@example"):
        run_set_plan("nobody@example.com", "pro")
