import jwt
import pytest

from corbel.mail.mailer import MailError
from tests.factories import generate_email
from tests.utilities import get_error, run_concurrently


@pytest.fixture
def email():
    return generate_email()


@pytest.fixture
def request_code(anonymous, mailer, email):
    def request_and_read_code():
        anonymous.post_json("/auth/request-code", email=email)
        return mailer.get_latest_code(email)

    return request_and_read_code


@pytest.fixture
def verify_code(anonymous, email):
    return lambda code: anonymous.post("/auth/verify", json={"email": email, "code": code})


def test_first_sign_in_has_no_member(request_code, verify_code):
    assert verify_code(request_code()).json()["member"] is None


def test_email_matches_whatever_its_case_and_spaces(owner, anonymous, mailer):
    anonymous.post_json("/auth/request-code", email=f"  {owner.email.upper()} ")
    code = mailer.get_latest_code(owner.email)

    session = anonymous.post_json("/auth/verify", email=f"{owner.email.title()} ", code=code)

    assert session["member"]["studioId"] == owner.studio["id"]


def test_code_may_be_pasted_with_spaces(request_code, verify_code):
    code = request_code()

    assert verify_code(f" {code[:3]} {code[3:]}\n").status_code == 200


def test_wrong_code_is_refused(request_code, verify_code):
    request_code()

    assert get_error(verify_code("wrong")) == (401, "invalid_code")


def test_code_works_once_among_concurrent_attempts(request_code, verify_code):
    code = request_code()

    responses = run_concurrently(*[lambda: verify_code(code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_new_code_replaces_the_previous_one(request_code, verify_code):
    previous_code = request_code()
    request_code()

    assert verify_code(previous_code).status_code == 401


def test_code_expires_after_ten_minutes(request_code, verify_code, database):
    code = request_code()
    database.execute("UPDATE sign_in_codes SET created_at = created_at - interval '601 seconds'")

    assert verify_code(code).status_code == 401


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(request_code, verify_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        verify_code("wrong")

    assert verify_code(code).status_code == expected_status


def test_email_allows_twenty_failed_attempts_a_day(request_code, verify_code):
    for _ in range(4):
        request_code()
        run_concurrently(*[lambda: verify_code("wrong")] * 5)

    assert get_error(verify_code(request_code())) == (429, "too_many_attempts")


def test_email_gets_ten_codes_an_hour(anonymous, email):
    responses = [anonymous.post("/auth/request-code", json={"email": email}) for _ in range(11)]

    assert [response.status_code for response in responses] == [200] * 10 + [429]


def test_ip_address_gets_sixty_codes_an_hour(anonymous):
    bodies = [{"email": generate_email()} for _ in range(61)]

    responses = [anonymous.post("/auth/request-code", json=body) for body in bodies]

    assert [response.status_code for response in responses] == [200] * 60 + [429]


def test_code_and_email_are_not_stored_in_clear(request_code, email, database):
    code = request_code()

    row = database.execute("SELECT * FROM sign_in_codes ORDER BY created_at DESC").fetchone()

    assert {code, email}.isdisjoint(row)


async def fail_to_send(mail):
    raise MailError("connection refused")


def test_mail_outage_is_reported(anonymous, mailer, email, monkeypatch):
    monkeypatch.setattr(mailer, "send_mail", fail_to_send)

    response = anonymous.post("/auth/request-code", json={"email": email})

    assert get_error(response) == (503, "mail_unavailable")


def test_unsent_code_keeps_the_previous_one_valid(
    anonymous, mailer, email, monkeypatch, request_code, verify_code
):
    code = request_code()
    monkeypatch.setattr(mailer, "send_mail", fail_to_send)
    anonymous.post("/auth/request-code", json={"email": email})

    assert verify_code(code).status_code == 200


def test_revoked_token_is_refused(owner):
    owner.delete("/auth/session")

    assert get_error(owner.get("/projects")) == (401, "invalid_token")


def test_token_signed_with_another_key_is_refused(owner):
    claims = jwt.decode(owner.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("another-key-of-at-least-thirty-two-bytes", "HS256"))

    assert owner.get("/projects", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_email_pasted_with_a_line_break_gets_a_code(anonymous):
    response = anonymous.post("/auth/request-code", json={"email": f"{generate_email()}\r\n"})

    assert response.status_code == 200
