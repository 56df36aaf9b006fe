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
