"""Decodes an untrusted image and encodes it again as an upright JPEG without metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageOps

MAX_EDGE = 2048
# Admits a 24-megapixel phone photo, which takes up to 100 MB once decoded.
MAX_PIXEL_COUNT = 25_000_000
SCALE_16_TO_8_BIT = 255 / 65535


class InvalidImageError(Exception):
    pass


class ImageTooLargeError(InvalidImageError):
    pass


@dataclass(frozen=True)
class JpegImage:
    content: bytes
    width: int
    height: int


def normalize_image(content: bytes, quality: int) -> JpegImage:
    """Convert a JPEG, PNG, WebP or HEIC image to a JPEG of at most `MAX_EDGE` pixels a side."""
    try:
        image = _decode_image(content)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"image exceeds {MAX_PIXEL_COUNT} pixels") from error
    except Exception as error:  # The decoders report damage with many unrelated exception types.
        raise InvalidImageError("file is not an intact JPEG, PNG, WebP or HEIC image") from error
    # A new canvas inherits none of the source's metadata.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image if image.mode == "RGBA" else None)
    # Transposing the source instead would rewrite all its EXIF tags, and fail on a malformed one.
    canvas.getexif()[ExifTags.Base.Orientation] = _read_orientation(image)
    ImageOps.exif_transpose(canvas, in_place=True)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=quality)
    return JpegImage(output.getvalue(), canvas.width, canvas.height)


def _decode_image(content: bytes) -> Image.Image:
    # Imported on first use, so that processes that decode no image do not hold it in memory.
    from pillow_heif import register_heif_opener

    register_heif_opener()
    image: Image.Image = Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP", "HEIF"])
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError(f"image size is {image.size}")
    if image.mode == "I;16":
        # `convert` clips 16-bit gray values instead of scaling them.
        image = image.point(lambda value: value * SCALE_16_TO_8_BIT)
    target_mode = "RGBA" if image.has_transparency_data else "RGB"
    if image.mode != target_mode:
        image = image.convert(target_mode)
    image.thumbnail((MAX_EDGE, MAX_EDGE))
    if 0 in image.size:
        raise ValueError("image is less than one pixel wide or high once downscaled")
    image.load()
    return image


def _read_orientation(image: Image.Image) -> int:
    try:
        orientation: int = image.getexif().get(ExifTags.Base.Orientation, 1)
    except Exception:  # Damaged metadata is no reason to reject intact pixels.
        return 1
    return orientation
