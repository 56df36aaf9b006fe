import asyncio

from psycopg import sql

from corbel.data_deletion import purge
from corbel.data_deletion.purge import purge_deleted_studios
from corbel.database import Base
from dev.api_client import build_visit_body, generate_id
from tests.factories import build_photo, generate_email
from tests.records import add_every_record_type, add_visit
from tests.utilities import get_error, run_concurrently, wait_until


def read_rows_containing(database, *values):
    """Return the rows of every table that contain any of `values`, as text by table name."""
    rows_by_table = {}
    for table_name in Base.metadata.tables:
        query = sql.SQL("SELECT t::text FROM {} t WHERE t::text LIKE ANY(%s) ORDER BY 1")
        patterns = [f"%{value}%" for value in values]
        result = database.execute(query.format(sql.Identifier(table_name)), [patterns])
        if rows := result.fetchall():
            rows_by_table[table_name] = rows
    return rows_by_table


def test_links_stop_at_once(owner, link_path, anonymous):
    owner.delete("/studio")

    assert "Link no longer active" in anonymous.get(link_path).text


def test_tokens_are_ended_before_and_after_the_purge(owner, teammate, run_job):
    owner.delete("/studio")
    responses = [owner.get("/sync"), teammate.get("/sync")]

    run_job(purge_deleted_studios)

    responses += [owner.get("/sync"), teammate.get("/sync")]
    assert {get_error(response) for response in responses} == {(401, "membership_ended")}


def test_email_confirms_the_deletion(owner, mailer, run_job):
    owner.delete("/studio")
    run_job(purge_deleted_studios)

    expected = (owner.email, "Studio Verandah has been deleted from Corbel")
    assert wait_until(lambda: expected in [(m.recipient, m.subject) for m in mailer.messages])


def test_new_studio_of_the_same_email_survives_the_purge(owner, sign_in, run_job):
    owner.delete("/studio")
    returning_owner = sign_in(owner.email)
    studio = returning_owner.create_studio()

    run_job(purge_deleted_studios)

    assert returning_owner.get("/studio").json() == studio


def test_purge_leaves_no_row_or_file(owner, project, teammate, database, studio_directory, run_job):
    add_every_record_type(teammate, project)
    owner.delete(add_visit(owner, project), headers={"Idempotency-Key": generate_id()})
    invitee_email = owner.invite_member(generate_email())["email"]
    values = (owner.studio["id"], project["id"], owner.email, teammate.email, invitee_email)

    owner.delete("/studio")

    def is_purged():
        run_job(purge_deleted_studios)
        return not read_rows_containing(database, *values)

    assert wait_until(is_purged), read_rows_containing(database, *values)
    assert not studio_directory.exists()


def test_purge_leaves_another_studio_untouched(owner, other_owner, database, settings, run_job):
    for client in (owner, other_owner):
        add_visit(client, client.create_project())

    def read_other_studio():
        files = sorted((settings.media_directory / other_owner.studio["id"]).rglob("*"))
        return files, read_rows_containing(database, other_owner.studio["id"], other_owner.email)

    expected = read_other_studio()
    owner.delete("/studio")
    run_job(purge_deleted_studios)

    assert read_other_studio() == expected


def test_interrupted_purge_is_repeated(owner, project, studio_directory, run_job, monkeypatch):
    def fail_removal(directory):
        raise OSError(f"directory={directory} is unavailable")

    add_visit(owner, project)
    with monkeypatch.context() as patch:
        patch.setattr(purge, "remove_directory", fail_removal)
        owner.delete("/studio")
        run_job(purge_deleted_studios)

    run_job(purge_deleted_studios)

    assert wait_until(lambda: not studio_directory.exists())


def test_several_workers_can_purge_at_once(owner, project, database, run_job):
    add_visit(owner, project)
    owner.delete("/studio")

    run_job(lambda context: asyncio.gather(*[purge_deleted_studios(context) for _ in range(4)]))

    assert wait_until(lambda: not read_rows_containing(database, owner.studio["id"]))


def test_writes_racing_the_deletion_leave_no_file(owner, project, studio_directory, run_job):
    responses = run_concurrently(
        lambda: owner.delete("/studio"),
        *[lambda: owner.post_media("visit", generate_id(), build_photo())] * 4,
        *[lambda: owner.post("/visits", json=build_visit_body(project))] * 4,
    )
    run_job(purge_deleted_studios)

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert wait_until(lambda: not studio_directory.exists())


def test_member_deletion_erases_their_details_only(owner, project, teammate, database):
    display_name = teammate.set_display_name(generate_id())["displayName"]
    visit = teammate.create_visit(project)

    teammate.delete("/account")

    assert wait_until(lambda: not read_rows_containing(database, teammate.email, display_name))
    assert owner.list_records("visit") == [visit]


def test_removed_member_can_erase_their_details_later(owner, teammate, sign_in, database):
    owner.delete(f"/members/{teammate.get_member()['id']}")

    sign_in(teammate.email).delete("/account")

    assert wait_until(lambda: not read_rows_containing(database, teammate.email))


def test_owner_cannot_delete_only_their_account(owner):
    assert get_error(owner.delete("/account")) == (409, "owner_cannot_leave")
