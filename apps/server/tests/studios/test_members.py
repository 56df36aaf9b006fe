import pytest
from websockets.exceptions import ConnectionClosedError

from dev.api_client import generate_id
from tests.factories import build_photo, generate_email
from tests.utilities import get_error


@pytest.fixture
def teammate_path(teammate):
    return f"/members/{teammate.get_member()['id']}"


def test_member_cannot_use_the_owner_routes(owner, teammate, teammate_path):
    invitation = owner.invite_member(generate_email())

    responses = [
        teammate.patch("/studio", json={"name": "Renamed"}),
        teammate.post_media("studioLogo", owner.studio["id"], build_photo()),
        teammate.post("/invitations", json={"id": generate_id(), "email": generate_email()}),
        teammate.delete(f"/invitations/{invitation['id']}"),
        teammate.delete(f"/members/{owner.get_member()['id']}"),
        teammate.post(f"{teammate_path}/transfer-ownership"),
        teammate.post("/projects/share/regenerate"),
        teammate.delete("/studio"),
    ]

    assert {get_error(response) for response in responses} == {(403, "owner_required")}


def test_member_sets_their_display_name(teammate):
    assert teammate.set_display_name(" Arjun Nair ")["displayName"] == "Arjun Nair"


def test_owner_cannot_rename_a_member(owner, teammate_path):
    assert owner.patch(teammate_path, json={"displayName": "Renamed"}).status_code == 403


def test_removed_member_token_stays_ended_after_rejoining(owner, teammate, teammate_path, sign_in):
    owner.delete(teammate_path)

    sign_in(teammate.email).join_studio(owner)

    assert get_error(teammate.get("/sync")) == (401, "membership_ended")


def test_removal_closes_the_open_websocket(owner, teammate, teammate_path, open_events):
    with open_events(teammate.token) as receive_event:
        receive_event()
        owner.delete(teammate_path)

        with pytest.raises(ConnectionClosedError, match="1008"):
            receive_event()


def test_removal_keeps_visits_and_their_author(owner, project, teammate, teammate_path):
    teammate.set_display_name("Arjun Nair")
    visit = teammate.create_visit(project)

    owner.delete(teammate_path)

    [author] = [row for row in owner.list_records("member") if row["id"] == visit["createdBy"]]
    assert owner.list_records("visit") == [visit]
    assert (author["displayName"], author["isActive"]) == ("Arjun Nair", False)


def test_owner_cannot_remove_themselves(owner):
    response = owner.delete(f"/members/{owner.get_member()['id']}")

    assert get_error(response) == (409, "owner_cannot_leave")


def test_transfer_swaps_the_roles(owner, teammate, teammate_path):
    owner.post_json(f"{teammate_path}/transfer-ownership")

    assert (owner.get_member()["role"], teammate.get_member()["role"]) == ("member", "owner")


def test_removed_member_cannot_become_the_owner(owner, teammate_path):
    owner.delete(teammate_path)

    assert get_error(owner.post(f"{teammate_path}/transfer-ownership")) == (409, "member_removed")


def test_regenerating_all_links_stops_only_the_studio_links(owner, other_owner, anonymous):
    projects = [owner.create_project(), owner.create_project(), other_owner.create_project()]

    owner.post("/projects/share/regenerate")

    statuses = [anonymous.get(f"/c/{project['shareToken']}").status_code for project in projects]
    assert statuses == [404, 404, 200]
