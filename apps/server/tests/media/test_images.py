from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageChops, ImageCms

from corbel.media import images
from corbel.media.image_conversion import is_small_image
from corbel.media.processing import ImageKind
from corbel.units import MEGABYTE
from dev.api_client import generate_id
from tests.factories import build_blank_png, build_photo, decode_response_image, encode_image
from tests.utilities import get_error

RED = pytest.approx((255, 0, 0), abs=12)
NOISE = Image.effect_noise((300, 300), 60).convert("RGB")

# The transposition with which a camera stores an upright scene under each EXIF orientation.
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def build_oriented_photo(size, orientation):
    """Return a JPEG of a blue scene whose top left corner is red."""
    scene = Image.new("RGB", size, "blue")
    scene.paste("red", (0, 0, size[1] // 3, size[1] // 3))
    stored = scene if orientation == 1 else scene.transpose(STORED_TRANSPOSITIONS[orientation])
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return encode_image(stored, exif=exif)


@pytest.fixture
def publish_photo(owner, project, anonymous, link_path):
    def upload_and_view(content, query=""):
        photo_id = owner.create_visit(project, [content])["photoIds"][0]
        return decode_response_image(anonymous.get(f"{link_path}/media/{photo_id}{query}"))

    return upload_and_view


@pytest.mark.parametrize("orientation", range(1, 9))
def test_photo_is_upright(publish_photo, orientation):
    image = publish_photo(build_oriented_photo((300, 150), orientation))

    assert (image.size, image.getpixel((20, 20))) == ((300, 150), RED)


@pytest.mark.parametrize("orientation", [1, 6])
def test_large_photo_is_downscaled_to_2048_pixels(publish_photo, orientation):
    image = publish_photo(build_oriented_photo((3000, 1500), orientation))

    assert (image.size, image.getpixel((20, 20))) == ((2048, 1024), RED)


@pytest.mark.parametrize("query", ["", "?width=400"])
@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP"])
def test_photo_loses_its_metadata(publish_photo, image_format, query):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    content = encode_image(NOISE, image_format, exif=exif.tobytes(), xmp=b"<x/>", comment="home")

    image = publish_photo(content, query)

    assert {"exif", "xmp", "comment"} & image.info.keys() == set()


@pytest.mark.parametrize(
    ("image", "image_format", "expected_color"),
    [
        (Image.new("CMYK", (8, 8), (0, 255, 255, 0)), "JPEG", (255, 0, 0)),
        (Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG", (255, 255, 255)),
        (Image.new("I;16", (8, 8), 32768), "PNG", (127, 127, 127)),
        (Image.new("RGB", (8, 8), "red").convert("P"), "PNG", (255, 0, 0)),
    ],
    ids=["cmyk", "transparent", "16-bit", "palette"],
)
def test_photo_keeps_its_visible_color(publish_photo, image, image_format, expected_color):
    published = publish_photo(encode_image(image, image_format))

    assert published.getpixel((4, 4)) == pytest.approx(expected_color, abs=4)


def test_embedded_profile_is_converted_to_srgb(publish_photo):
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    red_blue_swapped = (
        srgb.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    )
    content = encode_image(Image.new("RGB", (8, 8), "blue"), icc_profile=red_blue_swapped)

    assert publish_photo(content).getpixel((4, 4)) == RED


@pytest.mark.parametrize("max_long_edge", [300, 130])
def test_strips_join_without_seams(monkeypatch, max_long_edge):
    monkeypatch.setattr(images, "STRIP_PIXEL_COUNT", 7000)
    expected = NOISE.resize((max_long_edge, max_long_edge), Image.Resampling.LANCZOS)

    image = images.decode_image(BytesIO(encode_image(NOISE, "PNG")), max_long_edge)

    assert ImageChops.difference(image, expected).convert("L").getextrema()[1] <= 1


@pytest.mark.parametrize("is_progressive", [False, True])
def test_photo_from_the_app_needs_no_subprocess(tmp_path, is_progressive):
    path = tmp_path / "photo"
    path.write_bytes(encode_image(Image.new("RGB", (2048, 1536)), progressive=is_progressive))

    assert is_small_image(ImageKind.PHOTO, path)


@pytest.mark.parametrize("size", [(2048, 1536), (2048, 2048)])
def test_photo_from_the_app_is_not_spooled(monkeypatch, size):
    monkeypatch.delattr(images, "SpooledTemporaryFile")

    assert images.decode_image(BytesIO(build_photo(size)), 2048).size == size


def test_small_photo_is_not_upscaled(publish_photo):
    assert publish_photo(build_photo((300, 200)), "?width=800").size == (300, 200)


@pytest.mark.parametrize("width", [400, 800, 1280])
def test_variant_is_webp_at_its_width(publish_photo, width):
    image = publish_photo(build_photo((1600, 800)), f"?width={width}")

    assert (image.format, image.size) == ("WEBP", (width, width // 2))


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (b"", (400, "empty_file")),
        (encode_image(NOISE)[:5000], (400, "damaged_file")),
        (encode_image(NOISE, "PNG")[:5000], (400, "damaged_file")),
        (encode_image(NOISE, "HEIF")[:5000], (400, "damaged_file")),
        (b"<svg xmlns='http://www.w3.org/2000/svg'/>", (400, "unsupported_file")),
        (bytes(30 * MEGABYTE + 1), (413, "file_too_large")),
        (build_blank_png(10_496), (400, "too_many_pixels")),
    ],
    ids=[
        "empty",
        "truncated-jpeg",
        "truncated-png",
        "truncated-heif",
        "svg",
        "over-30-mb",
        "over-110-megapixels",
    ],
)
def test_bad_file_is_refused_with_its_cause(owner, content, expected_error):
    assert get_error(owner.post_media("visit", generate_id(), content)) == expected_error


def test_upload_without_a_file_names_the_field(owner):
    fields = {"id": generate_id(), "ownerType": "visit", "ownerId": generate_id()}

    assert owner.post("/media", data=fields).json()["detail"] == "file: Field required"
