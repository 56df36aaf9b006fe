import pytest

from tests.utilities import get_error, wait_until


def leave_studio(client):
    return client.delete(f"/members/{client.get_member()['id']}")


@pytest.fixture
def wait_for_departure_mail(owner, mailer):
    def find_mail():
        return [m for m in mailer.messages if m.recipient == owner.email and "left" in m.subject]

    return lambda: wait_until(find_mail)


def test_leaving_ends_access(teammate):
    assert leave_studio(teammate).status_code == 204
    assert get_error(teammate.get("/sync")) == (401, "membership_ended")


def test_leaving_keeps_visits_and_their_author(owner, project, teammate):
    teammate.set_display_name("Arjun Nair")
    visit = teammate.create_visit(project)

    leave_studio(teammate)

    [author] = [row for row in owner.list_records("member") if row["id"] == visit["createdBy"]]
    assert owner.list_records("visit") == [visit]
    assert (author["displayName"], author["isActive"]) == ("Arjun Nair", False)


def test_departed_member_can_join_another_studio(other_owner, teammate, sign_in):
    leave_studio(teammate)

    member = sign_in(teammate.email).join_studio(other_owner)

    assert member["studioId"] == other_owner.studio["id"]


def test_owner_is_mailed_who_left(teammate, wait_for_departure_mail):
    teammate.set_display_name("Arjun Nair")

    leave_studio(teammate)

    [mail] = wait_for_departure_mail()
    assert mail.subject == "Arjun Nair has left Studio Verandah"
    assert "Regenerate client links" in mail.body


def test_data_deletion_is_mailed_without_the_name(teammate, wait_for_departure_mail):
    teammate.set_display_name("Arjun Nair")

    teammate.delete("/account")

    [mail] = wait_for_departure_mail()
    assert mail.subject == "A member has left Studio Verandah"
    assert "Arjun" not in mail.body
    assert teammate.email not in mail.body
