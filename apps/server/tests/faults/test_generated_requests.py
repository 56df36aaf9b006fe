"""Schemathesis against openapi.json. FUZZ_EXAMPLE_COUNT and FUZZ_SEED select a longer run."""

import math
import os
from collections import Counter
from random import Random

import hypothesis
import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, strategies

from dev.databases import SERVER_DIRECTORY
from tests.faults.case_binding import CaseBinder

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "5"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
# After one of these succeeds, further requests on the same records would all be refused alike.
FINAL_ROUTE_SUFFIXES = (
    "/accept",
    "/close",
    "/approvals/{approval_id}",
    "/projects",
    "/studio",
    "/transfer-ownership",
)


def generate_cases(operation):
    cases = []
    # Ids alone vary little, and each report starts a subprocess.
    is_reduced = not (operation.body or operation.query) or "/report" in operation.path

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=math.ceil(EXAMPLE_COUNT / 10) if is_reduced else EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @hypothesis.given(strategies.one_of(map(operation.as_strategy, schemathesis.GenerationMode)))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def send_case(client, case):
    headers = {name: client.headers[name] for name in ("Authorization", "X-Forwarded-For")}
    return case.call(str(client.base_url), headers=headers)


def assert_records_are_readable(binder):
    for path in ("/sync", f"/c/{binder.project['shareToken']}"):
        assert binder.owner.get(path).status_code < 500


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_requests_cause_no_server_error(operation, create_owner, sign_in):
    random = Random(SEED)
    method = operation.method.upper()
    is_final = method == "DELETE" or (
        method == "POST" and operation.path.endswith(FINAL_ROUTE_SUFFIXES)
    )
    binder = None
    requested_urls = set()
    status_counts = Counter()

    for case in generate_cases(operation):
        binder = binder or CaseBinder(operation, create_owner(), sign_in, random)
        binder.bind_case(case)
        url = repr((case.path_parameters, case.query))
        if method == "GET" and url in requested_urls:
            continue
        requested_urls.add(url)

        response = send_case(binder.caller, case)

        assert response.status_code < 500, case.as_curl_command()
        status_counts[response.status_code] += 1
        if response.status_code < 400 and method != "GET":
            assert_records_are_readable(binder)
            binder = None if is_final else binder
    print(f"{operation.label}: {dict(status_counts)}")
