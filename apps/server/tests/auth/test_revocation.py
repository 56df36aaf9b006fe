import pytest
from websockets.exceptions import ConnectionClosedError

from tests.utilities import get_error


def test_signing_out_other_devices_revokes_only_those(owner, teammate, sign_in):
    lost_phone = sign_in(owner.email)

    owner.delete("/auth/other-sessions")

    assert get_error(lost_phone.get("/sync")) == (401, "invalid_token")
    assert [client.get("/sync").status_code for client in (owner, teammate)] == [200, 200]


def test_signing_out_other_devices_closes_their_websockets(owner, sign_in, open_events):
    with open_events(sign_in(owner.email).token) as receive_event:
        receive_event()
        owner.delete("/auth/other-sessions")

        with pytest.raises(ConnectionClosedError, match="1008"):
            receive_event()


def test_account_missing_after_a_restore_does_not_end_the_membership(owner, database):
    database.execute("DELETE FROM accounts WHERE email = %s", [owner.email])

    assert get_error(owner.get("/sync")) == (401, "invalid_token")
