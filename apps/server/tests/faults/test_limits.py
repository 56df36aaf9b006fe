import json
import struct
from concurrent.futures import ThreadPoolExecutor, wait
from http.client import HTTPResponse
from itertools import chain, repeat

import psutil
import pytest
from PIL import Image

from corbel.units import MEGABYTE
from dev.api_client import generate_id
from dev.approval_requests import build_approval_body
from tests.drawings.factories import build_blank_pdf
from tests.factories import build_blank_png, build_photo, encode_image
from tests.faults.factories import build_upload, send_partial_request

MAX_MEMORY_INCREASE = 64 * MEGABYTE
MULTIPART_TYPE = "multipart/form-data; boundary=x"
FILE_PART_HEADER = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


def build_progressive_header(edge):
    """Return a small progressive JPEG that declares `edge` squared pixels."""
    content = encode_image(Image.new("RGB", (64, 48)), progressive=True)
    return content.replace(struct.pack(">HH", 48, 64), struct.pack(">HH", edge, edge), 1)


def post_content(client, path, content, content_type="application/json"):
    return client.post(path, content=content, headers={"Content-Type": content_type})


def send_oversized_requests(owner):
    """Yield each response with its expected status and a part of its expected detail."""

    def post_file(owner_type, content):
        return owner.post_media(owner_type, generate_id(), content)

    def post_stream(path, prefix, content_type):
        return post_content(
            owner, path, chain([prefix], repeat(b"a" * MEGABYTE, 201)), content_type
        )

    yield post_file("visit", bytes(30 * MEGABYTE + 1)), 413, "30 MB"
    yield post_file("visit", build_blank_png(10_496)), 400, "110 megapixels"
    yield post_file("drawingRevision", build_blank_png(11_840)), 400, "140 megapixels"
    yield post_file("visit", build_progressive_header(7100)), 400, "50 megapixels"
    yield post_file("visit", encode_image(Image.new("1", (1, 65_501)), "PNG")), 400, "65500 pixels"
    yield post_file("drawingRevision", build_blank_pdf(501)), 400, "500 pages"
    yield post_stream("/media", FILE_PART_HEADER, MULTIPART_TYPE), 413, "200 MB"
    yield post_stream("/media", b"--x\r\nContent-Disposition: ", MULTIPART_TYPE), 400, "multipart"
    yield post_stream("/media", b"id=", "application/x-www-form-urlencoded"), 400, "file"
    yield post_stream("/visits", b'"', "application/json"), 413, "1 MB"
    yield owner.post("/visits", json={"photoIds": [0] * 450_000}), 400, "items"
    labels = dict.fromkeys(map(str, range(90_000)), 0)
    yield owner.post("/approvals", json={"optionLabels": labels}), 400, "items"
    yield owner.post("/auth/request-code", json={"email": "a" * 900_000}), 400, "email"


def test_input_past_each_limit_is_refused_in_bounded_memory(deployment):
    owner = deployment.create_owner()
    worker = psutil.Process(deployment.process.pid)
    memory_samples = [worker.memory_info().rss]

    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(list, send_oversized_requests(owner))
        while not wait([future], 0.005).done:
            memory_samples.append(worker.memory_info().rss)

    for response, expected_status, expected_detail in future.result():
        assert response.status_code == expected_status
        assert expected_detail in response.json()["detail"]
    assert max(memory_samples) - memory_samples[0] < MAX_MEMORY_INCREASE


def test_declared_length_past_the_limit_is_refused_before_the_body_arrives(owner):
    requests_by_limit = {
        1: owner.build_request("POST", "/visits", json={}),
        30: build_upload(owner, "visit", bytes(4096))[1],
        200: build_upload(owner, "drawingRevision", bytes(4096))[1],
    }

    for limit, request in requests_by_limit.items():
        request.headers["Content-Length"] = str((limit + 1) * MEGABYTE)
        with (
            send_partial_request(request, 2048) as connection,
            HTTPResponse(connection) as response,
        ):
            response.begin()

            assert response.status == 413
            assert f"{limit} MB" in json.load(response)["detail"]


@pytest.mark.parametrize("depth", [300, 900, 100_000])
@pytest.mark.parametrize(("opening", "closing"), [("[", "]"), ('{"a":', "}")])
def test_deeply_nested_json_is_refused(owner, depth, opening, closing):
    content = f'{{"optionLabels": {opening * depth}0{closing * depth}}}'

    assert post_content(owner, "/approvals", content).status_code == 400


@pytest.mark.parametrize("text", ["a\0", "\ud800", "a" * 100_000], ids=["nul", "surrogate", "long"])
@pytest.mark.parametrize("position", ["key", "value"])
def test_unstorable_text_in_a_mapping_gets_a_short_error(owner, project, text, position):
    body = build_approval_body(project)
    body["photoIds"] = [owner.upload_media("approval", body["id"], build_photo()) for _ in range(2)]
    first_id, second_id = body["photoIds"]
    invalid_entry = {text: "Oak"} if position == "key" else {second_id: text}
    body["optionLabels"] = {first_id: "Marble", **invalid_entry}

    response = post_content(owner, "/approvals", json.dumps(body))

    assert response.status_code == 400
    assert len(response.content) < 2000
