import struct
import zlib
from io import BytesIO
from uuid import uuid4

from PIL import Image


def generate_email():
    return f"{uuid4().hex}@example.com"


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_photo(size=(64, 48), color="red"):
    return encode_image(Image.new("RGB", size, color))


def decode_response_image(response):
    return Image.open(BytesIO(response.raise_for_status().content))


def build_blank_png(edge):
    """Return a 1-bit PNG of a few kilobytes that decodes to `edge` squared bytes."""
    chunks = [
        b"IHDR" + struct.pack(">IIBBBBB", edge, edge, 1, 0, 0, 0, 0),
        b"IDAT" + zlib.compress(bytes((edge // 8 + 1) * edge)),
        b"IEND",
    ]
    return b"\x89PNG\r\n\x1a\n" + b"".join(
        struct.pack(">I", len(chunk) - 4) + chunk + struct.pack(">I", zlib.crc32(chunk))
        for chunk in chunks
    )
