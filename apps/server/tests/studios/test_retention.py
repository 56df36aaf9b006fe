import pytest

from corbel.team.invitations import delete_expired_invitation_hashes
from tests.factories import generate_email


@pytest.fixture
def is_mail_queued(teammate, database):
    """Queue a message to `teammate` as an SMTP outage leaves it, and report whether it remains."""
    statement = """
        INSERT INTO queued_mail
            (id, studio_id, recipient, subject, body, attempt_count, created_at, next_attempt_at)
        VALUES (gen_random_uuid(), %s, %s, 'Approved', '', 1, now(), now() + interval '1 hour')
        RETURNING id
    """
    row = database.execute(statement, [teammate.studio["id"], teammate.email]).fetchone()
    return lambda: database.execute("SELECT FROM queued_mail WHERE id = %s", row).rowcount == 1


def test_removal_cancels_unsent_mail_to_the_member(owner, teammate, is_mail_queued):
    owner.delete(f"/members/{teammate.get_member()['id']}")

    assert not is_mail_queued()


def test_data_deletion_cancels_unsent_mail_to_the_member(teammate, is_mail_queued):
    teammate.delete("/account")

    assert not is_mail_queued()


def test_hash_of_an_invited_email_expires_after_a_day(owner, database, run_job):
    owner.invite_member(generate_email())
    parameters = [owner.studio["id"]]
    database.execute(
        "UPDATE sent_invitations SET created_at = now() - interval '25 hours' WHERE studio_id = %s",
        parameters,
    )

    run_job(delete_expired_invitation_hashes)

    query = "SELECT FROM sent_invitations WHERE studio_id = %s"
    assert database.execute(query, parameters).rowcount == 0
