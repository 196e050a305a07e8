"""Turns the parts of a Document into blocks."""

from collections.abc import Iterator, Sequence

from reports.pdf import styles
from reports.pdf.document import Cell, Column, Document, Fact, Facts, Figure, Row, Section, Signatures, Table
from reports.pdf.drawing import Block, Box, Text, stack_lines
from reports.pdf.geometry import CONTENT_WIDTH
from reports.pdf.tables import lay_out_table
from reports.pdf.text import truncate_text, wrap_text

GAP = 12
FACTS_PER_BLOCK = 5
FIGURE_HEIGHT = 74
SIGNATURE_FIELDS = ["Name", "Company", "Signature", "Date"]
CONTENTS_COLUMNS = [Column("Section", 250), Column("Summary", 430), Column("Page", 40)]


def lay_out_cover(document: Document, *, section_page_numbers: Sequence[int]) -> Iterator[Block]:
    yield _lay_out_paragraph(document.title, styles.TITLE, space_below=2)
    yield _lay_out_paragraph(document.subtitle, styles.SUBTITLE, space_below=16)
    yield from _lay_out_facts(document.facts)
    yield _lay_out_figures(document.figures)
    yield _lay_out_paragraph("Contents", styles.HEADING, space_below=6)
    rows = [
        Row(
            [
                Cell(section.title, styles.STRONG),
                Cell(section.summary, styles.MUTED),
                Cell(str(section_page_numbers[index])),
            ],
            linked_section_index=index,
        )
        for index, section in enumerate(document.sections)
    ]
    yield from lay_out_table(Table(CONTENTS_COLUMNS, rows))


def lay_out_section(section: Section) -> Iterator[Block]:
    yield _lay_out_paragraph(section.title, styles.HEADING, space_below=1)
    yield _lay_out_paragraph(section.summary, styles.MUTED, space_below=7)
    for index, element in enumerate(section.elements):
        if index > 0 and isinstance(section.elements[index - 1], Table):
            yield Block(GAP, is_kept_with_next=True)
        match element:
            case Table():
                yield from lay_out_table(element)
            case Facts():
                yield from _lay_out_facts(element.items)
            case Signatures():
                yield from _lay_out_signatures(element)


def lay_out_continuation_title(title: str) -> Block:
    lines = truncate_text(f"{title} (continued)", styles.STRONG, CONTENT_WIDTH)
    return Block(16, stack_lines(lines, styles.STRONG, x=0, y=0))


def _lay_out_paragraph(text: str, style: styles.TextStyle, *, space_below: float) -> Block:
    lines = wrap_text(text, style, CONTENT_WIDTH)
    height = len(lines) * style.line_height + space_below
    return Block(height, stack_lines(lines, style, x=0, y=0), is_kept_with_next=True)


def _lay_out_facts(facts: Sequence[Fact]) -> Iterator[Block]:
    column_width = CONTENT_WIDTH / FACTS_PER_BLOCK
    for start_index in range(0, len(facts), FACTS_PER_BLOCK):
        texts: list[Text] = []
        for index, fact in enumerate(facts[start_index : start_index + FACTS_PER_BLOCK]):
            x = index * column_width
            lines = truncate_text(fact.value, styles.FACT, column_width - 4, max_line_count=16)
            texts.append(Text(x, 0, fact.label.upper(), styles.CAPTION))
            texts += stack_lines(lines, styles.FACT, x=x, y=10)
        yield Block(
            max(text.y for text in texts) + styles.FACT.line_height + 7, texts, is_kept_with_next=True
        )


def _lay_out_figures(figures: Sequence[Figure]) -> Block:
    width = (CONTENT_WIDTH + GAP) / len(figures) - GAP
    bar_width = width - 2 * GAP
    texts: list[Text] = []
    boxes: list[Box] = []
    for index, figure in enumerate(figures):
        left = index * (width + GAP)
        x = left + GAP
        boxes.append(Box(left, 8, width, FIGURE_HEIGHT, styles.MUTED_COLOR, radius=6))
        texts += [
            Text(x, 17, figure.label.upper(), styles.CAPTION),
            Text(x, 27, figure.value, styles.FIGURE),
            Text(x, 54, figure.detail, styles.BODY),
        ]
        if figure.percent is not None:
            boxes.append(Box(x, 70, bar_width, 3, styles.BORDER_COLOR))
            boxes.append(Box(x, 70, bar_width * figure.percent / 100, 3, styles.PRIMARY_COLOR))
    return Block(FIGURE_HEIGHT + 28, texts, boxes=boxes)


def _lay_out_signatures(signatures: Signatures) -> Iterator[Block]:
    yield _lay_out_paragraph(signatures.statement, styles.FACT, space_below=4)
    role_width = 90
    field_width = (CONTENT_WIDTH - role_width) / len(SIGNATURE_FIELDS)
    field_lefts = [role_width + index * field_width + GAP for index in range(len(SIGNATURE_FIELDS))]
    for role in signatures.signer_roles:
        labels = [
            Text(x, 37, label.upper(), styles.CAPTION)
            for x, label in zip(field_lefts, SIGNATURE_FIELDS, strict=True)
        ]
        lines = [Box(x, 34, field_width - GAP, 0.6, styles.MUTED_FOREGROUND_COLOR) for x in field_lefts]
        yield Block(50, [Text(0, 24, role, styles.STRONG), *labels], boxes=lines, is_kept_with_next=True)
