import os
import re
import subprocess
import sys
from pathlib import Path

import psycopg
import pytest

from corbel.jobs import JOB_INTERVALS
from dev.databases import SERVER_DIRECTORY, create_temporary_database
from tests.factories import build_photo
from tests.utilities import wait_until

MANUAL_PATH = SERVER_DIRECTORY.parent.parent / "docs" / "deployment.md"


def run_documented_commands(heading, environment):
    section = MANUAL_PATH.read_text().partition(f"\n## {heading}\n")[2]
    script = re.search(r"```sh\n(.*?)```", section, re.DOTALL)[1]
    subprocess.run(
        ["bash", "-ec", script], cwd=SERVER_DIRECTORY, env=os.environ | environment, check=True
    )


@pytest.fixture
def empty_database_url():
    with create_temporary_database("base") as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute("DROP TABLE IF EXISTS alembic_version")
        yield database_url


@pytest.fixture
def back_up_server(deployment, tmp_path):
    deployment.environment["BACKUP_DIRECTORY"] = str(tmp_path / "backup")
    return lambda: run_documented_commands("Backup", deployment.environment)


@pytest.fixture
def restore_server(deployment, empty_database_url, tmp_path):
    def restore_and_restart_server():
        deployment.kill_server()
        deployment.environment.update(
            DATABASE_URL=empty_database_url, MEDIA_DIRECTORY=str(tmp_path / "restored")
        )
        run_documented_commands("Restore", deployment.environment)
        deployment.start_server()

    return restore_and_restart_server


def test_documented_restore_brings_back_the_link(
    empty_database_url, deployment, back_up_server, restore_server
):
    owner = deployment.create_owner()
    project = owner.create_project()
    visit = owner.create_visit(project, [build_photo()])
    photo_path = f"/c/{project['shareToken']}/media/{visit['photoIds'][0]}"
    expected_photo = owner.get(photo_path).raise_for_status().content
    back_up_server()
    owner.delete(f"/visits/{visit['id']}").raise_for_status()
    new_token = owner.post_json(f"/projects/{project['id']}/share/regenerate")["shareToken"]

    restore_server()

    assert owner.get(photo_path).content == expected_photo
    assert owner.get(f"/c/{new_token}").status_code == 404


def test_documented_restore_resets_phones(
    empty_database_url, deployment, back_up_server, restore_server
):
    owner = deployment.create_owner()
    project = owner.create_project()
    visit = owner.create_visit(project)
    back_up_server()
    owner.delete(f"/visits/{visit['id']}").raise_for_status()
    owner.create_visit(project)
    cursor = owner.get("/sync").json()["cursor"]

    restore_server()

    # These changes reuse the sequence numbers that `cursor` has already passed.
    new_visits = [owner.create_visit(project) for _ in range(10)]
    page = owner.get("/sync", params={"cursor": cursor}).json()
    assert page["isReset"]
    pulled_visits = [change["record"] for change in page["changes"] if change["type"] == "visit"]
    assert pulled_visits == [visit, *new_visits]


def test_no_job_removes_files_until_the_backup_command_exits(create_owner, settings, run_job):
    first_owner, second_owner = owners = [create_owner(), create_owner()]
    visits = [owner.create_visit(owner.create_project(), [build_photo()]) for owner in owners]
    directories = [
        settings.media_directory / owner.studio["id"] / visit["photoIds"][0]
        for owner, visit in zip(owners, visits, strict=True)
    ]
    executable = Path(sys.executable).with_name("corbel")
    command = [executable, "pause-purges", "sh", "-c", "echo started; cat; exit 3"]
    environment = os.environ | {"DATABASE_URL": settings.database_url}

    with subprocess.Popen(
        command, env=environment, stdin=subprocess.PIPE, stdout=subprocess.PIPE
    ) as backup:
        assert backup.stdout.readline() == b"started\n"
        first_owner.delete(f"/visits/{visits[0]['id']}").raise_for_status()
        second_owner.delete("/studio").raise_for_status()
        for job in JOB_INTERVALS:
            run_job(job)
        assert all(map(Path.exists, directories))

    assert backup.returncode == 3
    assert wait_until(lambda: not directories[0].exists())
