import asyncio
from threading import Event

import pytest

from corbel.mail.mailer import MailError
from corbel.mail.queue import send_queued_mail
from dev.approval_requests import create_approval
from tests.utilities import run_concurrently, wait_until


@pytest.fixture
def list_mail(mailer):
    return lambda email: [
        mail
        for mail in mailer.messages
        if mail.recipient == email and mail.subject.startswith("Approved")
    ]


@pytest.fixture
def read_queue(owner, database):
    query = "SELECT attempt_count, next_attempt_at > now() FROM queued_mail WHERE recipient = %s"
    return lambda: database.execute(query, [owner.email]).fetchall()


@pytest.fixture
def failed_delivery(mailer, monkeypatch, approval, post_decision, run_job, read_queue):
    """Decide during a mail outage, which lasts until `monkeypatch.undo()`."""

    async def refuse_mail(mail):
        raise MailError("connection refused")

    monkeypatch.setattr(mailer, "send_mail", refuse_mail)
    post_decision(approval)
    run_job(send_queued_mail)
    assert wait_until(lambda: read_queue() == [(1, True)])


def test_mail_reports_the_decision(owner, choice, post_decision, run_job, list_mail):
    post_decision(choice, option=choice["photoIds"][0], name="Meera")
    run_job(send_queued_mail)

    (mail,) = wait_until(lambda: list_mail(owner.email))
    assert mail.subject == "Approved: Bar counter finish (Courtyard House)"
    assert mail.body.startswith(
        "Meera approved “Bar counter finish”.\n\n"
        "Project: Courtyard House\nOption chosen: White marble\n"
    )


def test_mail_goes_to_the_requester(teammate, project, post_decision, run_job, list_mail):
    post_decision(create_approval(teammate, project))
    run_job(send_queued_mail)

    assert wait_until(lambda: list_mail(teammate.email))


def test_mail_goes_to_the_owner_once_the_requester_has_left(
    owner, teammate, project, post_decision, run_job, list_mail
):
    approval = create_approval(teammate, project)
    owner.delete(f"/members/{teammate.get_member()['id']}").raise_for_status()

    post_decision(approval)
    run_job(send_queued_mail)

    assert wait_until(lambda: list_mail(owner.email))
    assert list_mail(teammate.email) == []


def test_concurrent_workers_send_a_mail_once(
    owner, approval, post_decision, run_job, read_queue, list_mail
):
    post_decision(approval)

    run_concurrently(*[lambda: run_job(send_queued_mail)] * 4)

    assert wait_until(lambda: read_queue() == [])
    assert len(list_mail(owner.email)) == 1


def test_stalled_mail_server_does_not_block_a_decision(
    owner, project, mailer, monkeypatch, post_decision
):
    is_sending, is_released = Event(), Event()

    async def stall_mail(mail):
        is_sending.set()
        await asyncio.to_thread(is_released.wait)

    monkeypatch.setattr(mailer, "send_mail", stall_mail)
    try:
        post_decision(create_approval(owner, project))
        assert is_sending.wait(timeout=20)

        assert post_decision(create_approval(owner, project)).status_code == 303
    finally:
        is_released.set()


def test_mail_is_retried_after_an_outage(
    owner, failed_delivery, monkeypatch, database, run_job, list_mail
):
    monkeypatch.undo()
    database.execute("UPDATE queued_mail SET next_attempt_at = now()")

    run_job(send_queued_mail)

    assert wait_until(lambda: list_mail(owner.email))


def test_undeliverable_mail_is_dropped_after_seven_days(
    failed_delivery, database, run_job, read_queue
):
    database.execute(
        "UPDATE queued_mail SET next_attempt_at = now(), created_at = now() - interval '8 days'"
    )

    run_job(send_queued_mail)

    assert wait_until(lambda: read_queue() == [])
