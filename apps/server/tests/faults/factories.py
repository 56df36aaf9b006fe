import socket
from random import Random

from PIL import Image

from dev.api_client import generate_id
from tests.drawings.factories import REVISION_A
from tests.factories import encode_image


def build_padded_pdf(padding_byte_count):
    trailer = REVISION_A[REVISION_A.rindex(b"startxref") :]
    return REVISION_A + b"\n" * padding_byte_count + trailer


def build_noise_photo(edge):
    """Return a JPEG that is about three times larger once the server has encoded it."""
    image = Image.frombytes("RGB", (edge, edge), Random(0).randbytes(edge * edge * 3))
    return encode_image(image, quality=20)


def build_upload(client, owner_type, content):
    """Return the media's path, and an upload request that can be sent repeatedly."""
    fields = {"id": generate_id(), "ownerType": owner_type, "ownerId": generate_id()}
    request = client.build_request("POST", "/media", data=fields, files={"file": content})
    request.read()
    return f"/media/{fields['id']}", request


def send_partial_request(request, byte_count):
    """Send the headers and `byte_count` bytes of the body, and return the open socket."""
    connection = socket.create_connection((request.url.host, request.url.port), timeout=20)
    headers = "".join(f"{name}: {value}\r\n" for name, value in request.headers.items())
    head = f"{request.method} {request.url.path} HTTP/1.1\r\n{headers}\r\n"
    connection.sendall(head.encode() + request.read()[:byte_count])
    return connection
