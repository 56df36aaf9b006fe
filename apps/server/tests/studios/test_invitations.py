from datetime import datetime, timedelta

import pytest

from dev.api_client import generate_id
from tests.factories import generate_email
from tests.utilities import get_error, run_concurrently, wait_until


def post_invitation(client, email):
    return client.post("/invitations", json={"id": generate_id(), "email": email})


def accept_invitation(client, invitation):
    return client.post(f"/invitations/{invitation['id']}/accept")


def backdate_invitation(database, invitation, age):
    statement = "UPDATE invitations SET created_at = now() - %s WHERE id = %s"
    database.execute(statement, [age, invitation["id"]])


def test_invitation_is_mailed(owner, mailer):
    email = generate_email()

    owner.invite_member(email)

    subjects = wait_until(lambda: [m.subject for m in mailer.messages if m.recipient == email])
    assert subjects == ["Join Studio Verandah on Corbel"]


def test_invitee_sees_the_invitation_whatever_its_case(owner, sign_in):
    invitee = sign_in()

    invitation = owner.invite_member(f" {invitee.email.upper()} ")

    assert invitee.get("/account/invitations").json() == [
        {"id": invitation["id"], "studioName": "Studio Verandah", "ownerEmail": owner.email}
    ]


def test_accepting_grants_access(project, teammate):
    assert teammate.get("/projects").json() == [project]


@pytest.mark.usefixtures("teammate")
def test_accepting_deletes_the_invitation(owner):
    assert owner.list_records("invitation") == []


def test_cancelled_invitation_cannot_be_accepted(owner, sign_in):
    invitee = sign_in()
    invitation = owner.invite_member(invitee.email)

    owner.delete(f"/invitations/{invitation['id']}")

    assert get_error(accept_invitation(invitee, invitation)) == (404, "not_found")


def test_invitation_of_a_deleted_studio_cannot_be_accepted(owner, sign_in):
    invitee = sign_in()
    invitation = owner.invite_member(invitee.email)

    owner.delete("/studio")

    assert get_error(accept_invitation(invitee, invitation)) == (404, "not_found")


def test_simultaneous_accepts_join_one_studio(owner, other_owner, sign_in):
    invitee = sign_in()
    first, second = owner.invite_member(invitee.email), other_owner.invite_member(invitee.email)

    responses = run_concurrently(
        lambda: accept_invitation(invitee, first), lambda: accept_invitation(invitee, second)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_member_cannot_be_invited(owner, teammate):
    assert get_error(post_invitation(owner, teammate.email)) == (409, "already_in_team")


def test_invitation_reports_its_expiry(owner):
    invitation = owner.invite_member(generate_email())

    created_at = datetime.fromisoformat(invitation["createdAt"])
    assert datetime.fromisoformat(invitation["expiresAt"]) - created_at == timedelta(days=14)


def test_mail_states_the_expiry(owner, mailer):
    email = generate_email()

    owner.invite_member(email)

    [body] = wait_until(lambda: [m.body for m in mailer.messages if m.recipient == email])
    assert "expires after 14 days, on " in body


def test_invitation_can_be_accepted_on_its_last_day(owner, sign_in, database):
    invitee = sign_in()
    invitation = owner.invite_member(invitee.email)

    backdate_invitation(database, invitation, timedelta(days=13, hours=22))

    assert accept_invitation(invitee, invitation).status_code == 200


def test_expired_invitation_cannot_be_accepted(owner, sign_in, database):
    invitee = sign_in()
    invitation = owner.invite_member(invitee.email)

    backdate_invitation(database, invitation, timedelta(days=14, hours=2))

    assert get_error(accept_invitation(invitee, invitation)) == (404, "not_found")


def test_expired_invitation_is_not_offered(owner, sign_in, database):
    invitee = sign_in()

    backdate_invitation(database, owner.invite_member(invitee.email), timedelta(days=15))

    assert invitee.get("/account/invitations").json() == []


def test_inviting_again_replaces_the_invitation(owner, sign_in, database):
    invitee = sign_in()
    backdate_invitation(database, owner.invite_member(invitee.email), timedelta(days=15))

    invitation = owner.invite_member(invitee.email)

    assert owner.list_records("invitation") == [invitation]
    assert accept_invitation(invitee, invitation).status_code == 200


def test_studio_gets_twenty_invitations_a_day(owner):
    statuses = [post_invitation(owner, generate_email()).status_code for _ in range(21)]

    assert statuses == [200] * 20 + [429]


def test_cancelling_does_not_reset_the_rate_limit(owner):
    email = generate_email()
    for _ in range(3):
        owner.delete(f"/invitations/{owner.invite_member(email)['id']}")

    assert get_error(post_invitation(owner, email)) == (429, "too_many_invitations")
