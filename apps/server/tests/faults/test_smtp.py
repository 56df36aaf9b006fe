import asyncio
from email import message_from_bytes

import pytest

from corbel.mail.mailer import Mail, MailError, SmtpMailer
from dev.api_client import generate_id
from dev.smtp_server import DirectoryInbox, run_smtp_server
from tests.factories import generate_email
from tests.utilities import get_error, wait_until

# Python's email package decodes this RFC 2047 encoded word to text with a line break.
ENCODED_EMAIL = "=?utf-8?q?a=0D=0Ab?=@example.com"


def count_deferred_mail(deployment):
    with deployment.connect_to_database() as connection:
        return connection.execute("SELECT FROM queued_mail WHERE attempt_count > 0").rowcount


def test_sign_in_is_refused_only_during_an_outage(deployment):
    owner = deployment.create_owner()
    deployment.stop_smtp()

    response = owner.post("/auth/request-code", json={"email": owner.email})
    deployment.start_smtp()

    assert get_error(response) == (503, "mail_unavailable")
    assert owner.sign_in(deployment.inbox, owner.email)


def test_mail_queued_during_an_outage_is_sent_after_it(deployment):
    owner = deployment.create_owner()
    email = generate_email()
    deployment.stop_smtp()
    owner.invite_member(email)
    assert wait_until(lambda: count_deferred_mail(deployment))

    deployment.start_smtp()
    with deployment.connect_to_database() as connection:
        connection.execute("UPDATE queued_mail SET next_attempt_at = now()")

    assert "Studio Verandah" in wait_until(lambda: deployment.inbox.read_mail(email), timeout=60)


def test_encoded_word_in_a_subject_adds_no_header(settings):
    subject = "Join =?utf-8?q?a=0D=0AReply-To:_b@example.com?="

    message = SmtpMailer(settings).build_message(Mail(generate_email(), subject, "Body"))

    assert "Reply-To" not in message_from_bytes(message.as_bytes())


@pytest.mark.parametrize("path", ["/auth/request-code", "/invitations"])
def test_encoded_word_in_an_email_is_refused(owner, path):
    response = owner.post(path, json={"id": generate_id(), "email": ENCODED_EMAIL})

    assert get_error(response) == (400, "invalid_input")


def test_unusable_recipient_raises_the_error_that_the_queue_handles(settings, tmp_path):
    with run_smtp_server(DirectoryInbox(tmp_path)) as smtp_port:
        mailer = SmtpMailer(settings.model_copy(update={"smtp_port": smtp_port}))

        with pytest.raises(MailError):
            asyncio.run(mailer.send_mail(Mail("a\nb@example.com", "Subject", "Body")))
