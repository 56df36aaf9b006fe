"""Each `cases_*.py` module beside this file maps routes to requests for another studio's record.

A case takes the owner, their project and the caller, and returns a request's keyword arguments.
`UNSCOPED_ROUTES` lists the routes that take no id, and so can only reach the caller's own data.
"""

import re
from importlib import import_module
from pathlib import Path

import pytest

from dev.api_client import generate_id

CASE_MODULES = [
    import_module(f"tests.isolation.{path.stem}")
    for path in sorted(Path(__file__).parent.glob("cases_*.py"))
]
CASES = [case for module in CASE_MODULES for case in module.CASES]
UNSCOPED_ROUTES = {route for module in CASE_MODULES for route in module.UNSCOPED_ROUTES}
GET_CASES = [(route, build_request) for route, build_request in CASES if route.startswith("GET")]
UNSCOPED_GET_ROUTES = sorted(route for route in UNSCOPED_ROUTES if route.startswith("GET"))
PUBLIC_PATH_PATTERN = re.compile(r"/health|/auth/(request-code|verify|revoke)|/c/\{token\}.*")


@pytest.fixture
def private_routes(app):
    return {
        f"{method.upper()} {path}"
        for path, operations in app.openapi()["paths"].items()
        if not PUBLIC_PATH_PATTERN.fullmatch(path)
        for method in operations
    }


def test_every_private_route_has_an_isolation_case(private_routes):
    assert private_routes == {route for route, _ in CASES} | UNSCOPED_ROUTES


def test_every_private_route_needs_a_token(private_routes, anonymous):
    statuses = {
        route: anonymous.request(*re.sub(r"\{\w+\}", generate_id(), route).split()).status_code
        for route in private_routes
    }

    assert statuses == dict.fromkeys(private_routes, 401)


@pytest.mark.parametrize(("route", "build_request"), CASES)
def test_route_refuses_another_studio(owner, project, other_owner, route, build_request):
    request = build_request(owner, project, other_owner)
    cursor = owner.get("/sync").json()["cursor"]

    response = other_owner.request(route.split()[0], **request)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
    assert response.json()["detail"] != "Not Found", "the case's URL matches no route"
    assert owner.get("/sync", params={"cursor": cursor}).json()["changes"] == []


@pytest.mark.parametrize("route", UNSCOPED_GET_ROUTES)
def test_unscoped_route_shows_nothing_of_another_studio(owner, project, other_owner, route):
    text = other_owner.request(*route.split()).raise_for_status().text

    assert [
        value for value in (owner.studio["id"], project["id"], owner.email) if value in text
    ] == []


@pytest.mark.parametrize(("route", "build_request"), GET_CASES)
def test_download_forbids_http_caching(owner, project, route, build_request):
    response = owner.get(**build_request(owner, project, owner)).raise_for_status()

    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("route", UNSCOPED_GET_ROUTES)
def test_unscoped_route_forbids_http_caching(owner, route):
    response = owner.request(*route.split()).raise_for_status()

    assert response.headers["Cache-Control"] == "no-store"
