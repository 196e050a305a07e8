"""QR labels on US Letter sheets of ten 4 × 2 inch labels (the Avery 5163 layout)."""

from collections.abc import Iterator, Sequence
from io import BytesIO
from itertools import groupby
from typing import NamedTuple

from reportlab.graphics.barcode.qrencoder import QR8bitByte, QRCode, QRErrorCorrectLevel
from reportlab.lib.colors import black
from reportlab.lib.pagesizes import LETTER
from reportlab.lib.units import inch

from reports.pdf import styles
from reports.pdf.drawing import Block, Box, RenderedPdf, Text, create_canvas, draw_block, stack_lines
from reports.pdf.text import truncate_text

COLUMN_COUNT = 2
LABELS_PER_PAGE = 10
LABEL_WIDTH = 4 * inch
LABEL_HEIGHT = 2 * inch
COLUMN_PITCH = 4.1875 * inch
SHEET_LEFT = 0.15625 * inch
SHEET_TOP = LETTER[1] - 0.5 * inch
QR_SIZE = 96
# At least the four modules of quiet zone that the smallest QR code needs.
QR_MARGIN = 19
TEXT_LEFT = QR_SIZE + 2 * QR_MARGIN
TEXT_WIDTH = LABEL_WIDTH - TEXT_LEFT - 8


class Label(NamedTuple):
    code: str
    name: str
    device: str
    location: str
    project_name: str


def render_labels(labels: Sequence[Label], *, title: str) -> RenderedPdf:
    output = BytesIO()
    canvas = create_canvas(output, title=title, page_size=LETTER)
    start_indexes = range(0, max(len(labels), 1), LABELS_PER_PAGE)
    for start_index in start_indexes:
        for index, label in enumerate(labels[start_index : start_index + LABELS_PER_PAGE]):
            row_index, column_index = divmod(index, COLUMN_COUNT)
            left = SHEET_LEFT + column_index * COLUMN_PITCH
            draw_block(canvas, _lay_out_label(label), left=left, top=SHEET_TOP - row_index * LABEL_HEIGHT)
        canvas.showPage()
    canvas.save()
    return RenderedPdf(output.getvalue(), len(start_indexes))


def _lay_out_label(label: Label) -> Block:
    top = (LABEL_HEIGHT - QR_SIZE) / 2
    texts: list[Text] = []
    y = top - 2
    for text, style, max_line_count in [
        (label.name, styles.HEADING, 2),
        (label.device, styles.FACT, 1),
        (label.location, styles.MUTED, 2),
        (label.project_name, styles.MUTED, 1),
        (label.code, styles.IDENTIFIER, 2),
    ]:
        lines = truncate_text(text, style, TEXT_WIDTH, max_line_count=max_line_count)
        texts += stack_lines(lines, style, x=TEXT_LEFT, y=y)
        y += len(lines) * (style.line_height + 2)
    return Block(LABEL_HEIGHT, texts, boxes=list(_lay_out_qr_code(label.code, left=QR_MARGIN, top=top)))


def _lay_out_qr_code(code: str, *, left: float, top: float) -> Iterator[Box]:
    """Yield one box for each horizontal run of dark modules."""
    qr_code = QRCode(None, QRErrorCorrectLevel.M)
    qr_code.addData(QR8bitByte(code))
    qr_code.make()
    module_size = QR_SIZE / qr_code.getModuleCount()
    for row_index, modules in enumerate(qr_code.modules):
        x = left
        for is_dark, run in groupby(modules):
            width = len(list(run)) * module_size
            if is_dark:
                yield Box(x, top + row_index * module_size, width, module_size, black)
            x += width
