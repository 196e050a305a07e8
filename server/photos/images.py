from dataclasses import dataclass
from io import BytesIO
from typing import IO

from django.core.exceptions import ValidationError
from PIL import Image, ImageOps

from photos.marks import draw_marks
from photos.models import Photo

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_PIXEL_COUNT = 25_000_000
MAX_EDGE = 2048
THUMBNAIL_EDGE = 480
JPEG_QUALITY = 85

TOO_MANY_PIXELS_MESSAGE = f"This photo is larger than {MAX_PIXEL_COUNT // 1_000_000} megapixels."


@dataclass(frozen=True)
class NormalizedImage:
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def normalize_image(file: IO[bytes]) -> NormalizedImage:
    """Return `file` as an upright JPEG of at most MAX_EDGE pixels, with no EXIF, XMP or comment."""
    image = _decode_image(file)
    image.thumbnail((MAX_EDGE, MAX_EDGE))
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_EDGE, THUMBNAIL_EDGE))
    return NormalizedImage(
        content=_encode_jpeg(image),
        thumbnail_content=_encode_jpeg(thumbnail),
        width=image.width,
        height=image.height,
    )


def render_annotated_image(photo: Photo, *, max_edge: int = MAX_EDGE) -> bytes:
    """Return an uploaded photo as a JPEG with its marks drawn on it."""
    stored_file = photo.thumbnail if max_edge <= THUMBNAIL_EDGE else photo.file
    with stored_file.open("rb") as file:
        content: bytes = file.read()
    image = Image.open(BytesIO(content))
    if not photo.marks and max(image.size) <= max_edge:
        return content
    # Drawing before the reduction antialiases the marks.
    draw_marks(image, photo.marks)
    image.thumbnail((max_edge, max_edge))
    return _encode_jpeg(image)


def _decode_image(file: IO[bytes]) -> Image.Image:
    try:
        source = Image.open(file, formats=ACCEPTED_FORMATS)
        # Only the header has been read at this point.
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise ValidationError(TOO_MANY_PIXELS_MESSAGE)
        upright = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError:
        raise ValidationError(TOO_MANY_PIXELS_MESSAGE) from None
    except (OSError, SyntaxError, ValueError):
        raise ValidationError("This photo is damaged, or isn't a JPEG, PNG or WebP image.") from None
    # A new image inherits no metadata. JPEG has no transparency, so the background is white.
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    if source.mode in ("RGB", "RGBA"):
        image.info["icc_profile"] = source.info.get("icc_profile")
    return image


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
    return buffer.getvalue()
