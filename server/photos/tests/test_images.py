from io import BytesIO

import pytest
from django.core.exceptions import ValidationError
from PIL import ExifTags, Image

from common.tests.contract import load_contract_cases
from photos.images import normalize_image, render_annotated_image
from photos.marks import get_mark_polyline
from photos.tests.factories import RED_ARROW, build_image_bytes


def open_image(content):
    return Image.open(BytesIO(content))


def normalize_bytes(content):
    return normalize_image(BytesIO(content))


def test_reduces_the_long_edge_to_2048_pixels():
    assert open_image(normalize_bytes(build_image_bytes((4096, 1024))).content).size == (2048, 512)


def test_makes_a_thumbnail():
    assert open_image(normalize_bytes(build_image_bytes()).thumbnail_content).size == (480, 360)


def test_rotates_by_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert open_image(normalize_bytes(build_image_bytes((80, 60), exif=exif)).content).size == (60, 80)


def test_removes_location_data():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    content = build_image_bytes(exif=exif, xmp=b"GPSLatitude", comment="47.6 N")

    assert {"exif", "xmp", "comment"}.isdisjoint(open_image(normalize_bytes(content).content).info)


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_converts_to_jpeg(image_format):
    assert open_image(normalize_bytes(build_image_bytes(image_format=image_format)).content).format == "JPEG"


@pytest.mark.parametrize(
    "content",
    [b"not an image", build_image_bytes()[:2000], build_image_bytes(image_format="TIFF")],
    ids=["text", "truncated", "unsupported format"],
)
def test_refuses_an_unreadable_image(content):
    with pytest.raises(ValidationError, match="damaged"):
        normalize_bytes(content)


def test_refuses_too_many_pixels():
    buffer = BytesIO()
    Image.new("1", (5001, 5000)).save(buffer, "PNG")

    with pytest.raises(ValidationError, match="25 megapixels"):
        normalize_bytes(buffer.getvalue())


@pytest.mark.parametrize("case", load_contract_cases("photo-marks"))
def test_mark_geometry_matches_contract(case):
    polyline = get_mark_polyline(case["mark"], width=case["width"], height=case["height"])

    vertices = {index: [round(value) for value in polyline[int(index)]] for index in case["expectedVertices"]}
    assert vertices == case["expectedVertices"]


def test_annotated_image_shows_marks(uploaded_photo):
    uploaded_photo.marks = [RED_ARROW]

    pixel = open_image(render_annotated_image(uploaded_photo)).getpixel((400, 300))

    assert pixel == pytest.approx((239, 68, 68), abs=25)


def test_annotation_keeps_the_original(uploaded_photo):
    original = render_annotated_image(uploaded_photo)
    uploaded_photo.marks = [RED_ARROW]

    render_annotated_image(uploaded_photo)

    assert uploaded_photo.file.open("rb").read() == original
