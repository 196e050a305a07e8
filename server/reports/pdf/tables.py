"""Lays tables out one row at a time, in linear time. Platypus re-measures a Table at every page break."""

from collections.abc import Iterator, Sequence
from itertools import accumulate
from typing import NamedTuple

from reports.pdf.document import Column, Picture, Row, Table
from reports.pdf.drawing import Block, Box, Image, Text, stack_lines
from reports.pdf.geometry import CONTENT_WIDTH
from reports.pdf.styles import BODY, BORDER_COLOR, CAPTION, MUTED, MUTED_COLOR, TextStyle
from reports.pdf.text import truncate_text, wrap_text

CELL_PADDING = 5
ROW_PADDING = 3.5
HEADER_HEIGHT = 17
RULE_THICKNESS = 0.6
# A taller row continues in another block, so that every block fits on a page.
MAX_LINES_PER_BLOCK = 20
PICTURES_PER_BLOCK = 4
PICTURE_GAP = 8


class Span(NamedTuple):
    """The horizontal extent of a column's text."""

    x: float
    width: float


def lay_out_table(table: Table) -> Iterator[Block]:
    if not table.rows:
        yield (
            Block(MUTED.line_height, [Text(0, 0, table.empty_text, MUTED)]) if table.empty_text else Block(0)
        )
        return
    spans = _calculate_spans(table.columns)
    header = Block(
        HEADER_HEIGHT,
        [
            Text(span.x, 4, column.title.upper(), CAPTION)
            for column, span in zip(table.columns, spans, strict=True)
        ],
        boxes=[Box(0, 0, CONTENT_WIDTH, HEADER_HEIGHT, MUTED_COLOR)],
        is_kept_with_next=True,
    )
    yield header
    # Notes and pictures are indented to the second column if the first is a narrow identifier.
    indent = spans[1].x if spans[0].width < CONTENT_WIDTH / 8 else CELL_PADDING
    full_span = Span(indent, CONTENT_WIDTH - indent - CELL_PADDING)
    for row in table.rows:
        text_blocks = _lay_out_text(row, spans, full_span)
        text_blocks[-1].is_kept_with_next = bool(row.pictures)
        blocks = [*text_blocks, *_lay_out_pictures(row.pictures, full_span)]
        last_block = blocks[-1]
        last_block.boxes = [
            Box(0, last_block.height - RULE_THICKNESS, CONTENT_WIDTH, RULE_THICKNESS, BORDER_COLOR)
        ]
        for block in blocks:
            block.table_header = header
            block.linked_section_index = row.linked_section_index
            yield block


def _calculate_spans(columns: Sequence[Column]) -> list[Span]:
    scale = CONTENT_WIDTH / sum(column.width for column in columns)
    widths = [column.width * scale for column in columns]
    return [
        Span(right - width + CELL_PADDING, width - 2 * CELL_PADDING)
        for right, width in zip(accumulate(widths), widths, strict=True)
    ]


def _lay_out_text(row: Row, spans: Sequence[Span], full_span: Span) -> list[Block]:
    blocks = [Block(0)]

    def add_paragraph(text: str, style: TextStyle, span: Span, *, first_line_index: int) -> int:
        """Return the index of the line below the paragraph."""
        lines = wrap_text(text, style, span.width)
        for line_index, line in enumerate(lines, start=first_line_index):
            block_index, index_in_block = divmod(line_index, MAX_LINES_PER_BLOCK)
            if block_index == len(blocks):
                blocks.append(Block(0))
            block = blocks[block_index]
            y = ROW_PADDING + index_in_block * BODY.line_height
            block.texts.append(Text(span.x, y, line, style))
            block.height = max(block.height, y + BODY.line_height + ROW_PADDING)
        return first_line_index + len(lines)

    line_count = 0
    for cell, span in zip(row.cells, spans, strict=True):
        cell_line_count = add_paragraph(cell.text, cell.style, span, first_line_index=0)
        if cell.detail:
            cell_line_count = add_paragraph(cell.detail, MUTED, span, first_line_index=cell_line_count)
        line_count = max(line_count, cell_line_count)
    for note in row.notes:
        line_count = add_paragraph(note, MUTED, full_span, first_line_index=line_count)
    return blocks


def _lay_out_pictures(pictures: Sequence[Picture], span: Span) -> Iterator[Block]:
    width = (span.width + PICTURE_GAP) / PICTURES_PER_BLOCK - PICTURE_GAP
    height = width * 3 / 4
    for start_index in range(0, len(pictures), PICTURES_PER_BLOCK):
        images = [
            Image(span.x + index * (width + PICTURE_GAP), 1, width, height, picture)
            for index, picture in enumerate(pictures[start_index : start_index + PICTURES_PER_BLOCK])
        ]
        captions = [
            text
            for image in images
            for text in stack_lines(
                truncate_text(image.picture.caption, MUTED, width), MUTED, x=image.x, y=height + 3
            )
        ]
        yield Block(height + MUTED.line_height + 8, captions, images=images)
