from collections import defaultdict
from collections.abc import Sequence
from io import BytesIO

from reportlab.pdfgen.canvas import Canvas

from reports.pdf import styles
from reports.pdf.document import Document
from reports.pdf.drawing import Block, Box, RenderedPdf, Text, create_canvas, draw_block, stack_lines
from reports.pdf.geometry import CONTENT_WIDTH, PAGE_HEIGHT, PAGE_WIDTH, SIDE_MARGIN, TOP_MARGIN
from reports.pdf.layout import lay_out_cover, lay_out_section
from reports.pdf.pagination import Page, Paginator
from reports.pdf.text import measure_text, truncate_text

CONTENT_TOP = PAGE_HEIGHT - TOP_MARGIN


def render_document(document: Document) -> RenderedPdf:
    body = Paginator()
    for section in document.sections:
        body.add_section(section.title, lay_out_section(section))
    # The table of contents needs its own length, which does not depend on the page numbers in it.
    cover_page_count = len(_paginate_cover(document, [0] * len(document.sections)))
    page_numbers = [cover_page_count + start.page_index + 1 for start in body.section_starts]
    pages = [*_paginate_cover(document, page_numbers), *body.pages]

    section_indexes_by_page_number = defaultdict(list)
    for section_index, page_number in enumerate(page_numbers):
        section_indexes_by_page_number[page_number].append(section_index)

    output = BytesIO()
    canvas = create_canvas(
        output, title=f"{document.title}: {document.subtitle}", page_size=(PAGE_WIDTH, PAGE_HEIGHT)
    )
    _add_bookmark(canvas, key="cover", title="Summary and contents", top=PAGE_HEIGHT)
    for page_number, page in enumerate(pages, start=1):
        for index in section_indexes_by_page_number[page_number]:
            top = CONTENT_TOP - body.section_starts[index].y
            _add_bookmark(canvas, key=f"section-{index}", title=document.sections[index].title, top=top)
        _draw_page(canvas, page)
        frame = _lay_out_page_frame(document, page_number=page_number, page_count=len(pages))
        draw_block(canvas, frame, left=SIDE_MARGIN, top=PAGE_HEIGHT)
        canvas.showPage()
    canvas.save()
    return RenderedPdf(output.getvalue(), len(pages))


def _paginate_cover(document: Document, section_page_numbers: Sequence[int]) -> list[Page]:
    cover = Paginator()
    cover.add_section("Contents", lay_out_cover(document, section_page_numbers=section_page_numbers))
    return cover.pages


def _add_bookmark(canvas: Canvas, *, key: str, title: str, top: float) -> None:
    canvas.bookmarkPage(key, fit="XYZ", top=top)
    canvas.addOutlineEntry(title, key)


def _draw_page(canvas: Canvas, page: Page) -> None:
    for y, block in page.blocks:
        top = CONTENT_TOP - y
        draw_block(canvas, block, left=SIDE_MARGIN, top=top)
        if block.linked_section_index is not None:
            bounds = (SIDE_MARGIN, top - block.height, SIDE_MARGIN + CONTENT_WIDTH, top)
            canvas.linkRect("", f"section-{block.linked_section_index}", bounds)


def _lay_out_page_frame(document: Document, *, page_number: int, page_count: int) -> Block:
    """Return the running header and footer."""
    footer_y = PAGE_HEIGHT - 32
    page_label = f"Page {page_number} of {page_count}"
    (header,) = truncate_text(f"{document.title} · {document.subtitle}", styles.MUTED, CONTENT_WIDTH - 80)
    footer = truncate_text(document.footer, styles.MUTED, CONTENT_WIDTH - 100)
    texts = [
        Text(0, 25, "Ringout", styles.BRAND),
        Text(CONTENT_WIDTH - measure_text(header, styles.MUTED), 26, header, styles.MUTED),
        *stack_lines(footer, styles.MUTED, x=0, y=footer_y),
        Text(CONTENT_WIDTH - measure_text(page_label, styles.MUTED), footer_y, page_label, styles.MUTED),
    ]
    rules = [
        Box(0, 41, CONTENT_WIDTH, 1, styles.PRIMARY_COLOR),
        Box(0, footer_y - 6, CONTENT_WIDTH, 0.6, styles.BORDER_COLOR),
    ]
    return Block(PAGE_HEIGHT, texts, boxes=rules)
