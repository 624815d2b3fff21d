from io import BytesIO
from random import Random

import pytest
from PIL import ExifTags, Image, ImageDraw

from lemma.media.routes import MAX_UPLOAD_BYTES
from tests.helpers import get_error
from tests.media.helpers import encode_image, upload_file

# What a camera does to the upright scene before it writes each EXIF orientation.
SENSOR_TRANSPOSITIONS = {
    1: None,
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


@pytest.fixture
def store_photo(client):
    """Return a function that uploads a file and returns the image that the server then serves."""

    def store(content):
        attachment = upload_file(client, content).json
        return Image.open(BytesIO(client.get(f"/attachments/{attachment['id']}").data))

    return store


def create_camera_photo(upright_size, orientation, image_format="JPEG"):
    """A white photo with GPS tags, whose top left quarter is black when it is upright."""
    image = Image.new("RGB", upright_size, "white")
    ImageDraw.Draw(image).rectangle((0, 0, image.width / 2, image.height / 2), fill="black")
    transposition = SENSOR_TRANSPOSITIONS[orientation]
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 0.0)}
    sensor_image = image if transposition is None else image.transpose(transposition)
    return encode_image(sensor_image, image_format, exif=exif.tobytes(), comment="private")


def create_noise_image(edge):
    return Image.frombytes("RGB", (edge, edge), Random(0).randbytes(edge * edge * 3))


def is_upright(image):
    return image.width < image.height and image.convert("L").getpixel((5, 5)) < 50


def test_describes_the_stored_photo(client):
    attachment = upload_file(client, encode_image(Image.new("RGB", (40, 30)), "PNG")).json

    stored_size = len(client.get(f"/attachments/{attachment['id']}").data)
    assert attachment == {
        "id": attachment["id"],
        "kind": "photo",
        "mimeType": "image/jpeg",
        "width": 40,
        "height": 30,
        "durationSec": None,
        "sizeBytes": stored_size,
    }


def test_downscales_rotated_12_megapixel_photo(store_photo):
    assert store_photo(create_camera_photo((3000, 4000), orientation=6)).size == (1536, 2048)


@pytest.mark.parametrize("orientation", SENSOR_TRANSPOSITIONS)
def test_applies_exif_orientation(store_photo, orientation):
    assert is_upright(store_photo(create_camera_photo((60, 80), orientation)))


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "HEIF"])
def test_converts_other_formats_to_upright_jpeg(store_photo, image_format):
    stored = store_photo(create_camera_photo((96, 128), 6, image_format))

    assert stored.format == "JPEG"
    assert is_upright(stored)


@pytest.mark.filterwarnings("ignore::UserWarning")
def test_accepts_photo_with_malformed_exif_tag(store_photo):
    gps_pointer = bytes.fromhex("8825 0004 00000001")
    mistyped_pointer = bytes.fromhex("8825 0002 00000001")
    content = create_camera_photo((60, 80), orientation=6)
    assert gps_pointer in content

    assert is_upright(store_photo(content.replace(gps_pointer, mistyped_pointer)))


def test_accepts_photo_with_unreadable_exif_block(store_photo):
    content = encode_image(Image.new("RGB", (60, 80)), "PNG", exif=b"not a TIFF header")

    assert store_photo(content).size == (60, 80)


def test_strips_metadata(store_photo):
    stored = store_photo(create_camera_photo((60, 80), orientation=6))

    assert [marker for marker, _ in stored.applist] == ["APP0"]


@pytest.mark.parametrize(
    ("mode", "options"), [("RGBA", {}), ("LA", {}), ("P", {"transparency": 0})]
)
def test_puts_transparency_on_white(store_photo, mode, options):
    stored = store_photo(encode_image(Image.new(mode, (16, 16), 0), "PNG", **options))

    assert stored.getpixel((8, 8)) == (255, 255, 255)


def test_keeps_gray_levels_of_16_bit_scan(store_photo):
    stored = store_photo(encode_image(Image.new("I;16", (16, 16), 0x8080), "PNG"))

    assert stored.getpixel((8, 8)) == pytest.approx((128, 128, 128), abs=2)


def test_keeps_incompressible_photo_under_5_megabytes(client):
    content = encode_image(create_noise_image(2048), "PNG", compress_level=0)

    assert upload_file(client, content).json["sizeBytes"] < 5_000_000 < len(content)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(encode_image(Image.new("RGB", (8, 8)), "TIFF"), id="tiff"),
        pytest.param(encode_image(Image.new("RGB", (9000, 1)), "PNG"), id="one-pixel-high"),
        *(
            pytest.param(encode_image(create_noise_image(99), name)[:-999], id=name)
            for name in ("JPEG", "PNG", "WEBP", "HEIF")
        ),
    ],
)
def test_rejects_unsupported_or_truncated_file(client, list_stored_files, content):
    response = upload_file(client, content, mime_type="image/jpeg")

    assert get_error(response) == (422, "invalid_photo")
    assert list_stored_files() == []


@pytest.mark.parametrize("edge", [5100, 14_000])
def test_rejects_small_file_with_too_many_pixels(client, edge):
    response = upload_file(client, encode_image(Image.new("1", (edge, edge)), "PNG"))

    assert get_error(response) == (413, "photo_too_large")


def test_rejects_too_many_bytes(client):
    response = upload_file(client, bytes(MAX_UPLOAD_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")
