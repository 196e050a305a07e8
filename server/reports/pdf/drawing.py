"""Positioned shapes and the only code that draws them. `y` grows downward from the top of a block."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from io import BytesIO
from typing import NamedTuple

from reportlab import rl_config
from reportlab.lib.colors import Color
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

from reports.pdf.document import Picture
from reports.pdf.styles import MUTED, MUTED_COLOR, REGULAR_FONT, TextStyle

# ASCII85 is encoded in pure Python and makes every stream a quarter larger.
rl_config.useA85 = 0


class Text(NamedTuple):
    x: float
    y: float
    text: str
    style: TextStyle


class Box(NamedTuple):
    x: float
    y: float
    width: float
    height: float
    color: Color
    radius: float = 0


class Image(NamedTuple):
    x: float
    y: float
    width: float
    height: float
    picture: Picture


@dataclass(slots=True)
class Block:
    """A full-width strip that is never split between pages."""

    height: float
    texts: list[Text] = field(default_factory=list)
    boxes: Sequence[Box] = ()
    images: Sequence[Image] = ()
    is_kept_with_next: bool = False
    # Repeated above this block when it starts a page.
    table_header: "Block | None" = None
    linked_section_index: int | None = None


class RenderedPdf(NamedTuple):
    content: bytes
    page_count: int


def create_canvas(output: BytesIO, *, title: str, page_size: tuple[float, float]) -> Canvas:
    canvas = Canvas(output, pagesize=page_size, pageCompression=1, initialFontName=REGULAR_FONT, lang="en")
    canvas.setTitle(title)
    canvas.setAuthor("Ringout")
    canvas.setCreator("Ringout")
    canvas.setSubject(title)
    return canvas


def stack_lines(lines: Iterable[str], style: TextStyle, *, x: float, y: float) -> list[Text]:
    return [Text(x, y + index * style.line_height, line, style) for index, line in enumerate(lines)]


def draw_block(canvas: Canvas, block: Block, *, left: float, top: float) -> None:
    """`left` and `top` are PDF coordinates, whose origin is the bottom left corner of the page."""
    for box in block.boxes:
        _draw_box(canvas, box, left=left, top=top)
    for image in block.images:
        _draw_image(canvas, image, left=left, top=top)
    _draw_texts(canvas, block.texts, left=left, top=top)


def _draw_box(canvas: Canvas, box: Box, *, left: float, top: float) -> None:
    canvas.setFillColor(box.color)
    bounds = (left + box.x, top - box.y - box.height, box.width, box.height)
    if box.radius:
        canvas.roundRect(*bounds, box.radius, stroke=0, fill=1)
    else:
        canvas.rect(*bounds, stroke=0, fill=1)


def _draw_image(canvas: Canvas, image: Image, *, left: float, top: float) -> None:
    _draw_box(canvas, Box(image.x, image.y, image.width, image.height, MUTED_COLOR), left=left, top=top)
    jpeg = image.picture.load_jpeg()
    if jpeg is None:
        notice = Text(image.x + 8, image.y + 8, "Photo not uploaded yet", MUTED)
        _draw_texts(canvas, [notice], left=left, top=top)
        return
    bounds = (left + image.x, top - image.y - image.height, image.width, image.height)
    canvas.drawImage(ImageReader(BytesIO(jpeg)), *bounds, preserveAspectRatio=True)


def _draw_texts(canvas: Canvas, texts: Sequence[Text], *, left: float, top: float) -> None:
    text_object = canvas.beginText()
    current_style = None
    for x, y, text, style in texts:
        if style is not current_style:
            text_object.setFont(style.font_name, style.font_size)
            text_object.setFillColor(style.color)
            current_style = style
        text_object.setTextOrigin(left + x, top - y - style.font_size)
        text_object.textLine(text)
    canvas.drawText(text_object)
