import pytest

from dev.databases import create_temporary_database
from tests.faults.deployment import Deployment


@pytest.fixture
def database_url():
    """A database that the jobs of the other tests' server do not process."""
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def stopped_deployment(database_url, tmp_path):
    with Deployment(database_url, tmp_path) as deployment:
        deployment.start_smtp()
        yield deployment


@pytest.fixture
def deployment(stopped_deployment):
    stopped_deployment.start_server()
    return stopped_deployment
