import pypdfium2
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from reports.pdf.document import Cell, Column, Document, Figure, Row, Section, Table
from reports.pdf.geometry import CONTENT_HEIGHT
from reports.pdf.layout import lay_out_section
from reports.pdf.pagination import Paginator
from reports.pdf.rendering import render_document
from reports.pdf.styles import BODY
from reports.pdf.text import measure_text, truncate_text, wrap_text
from reports.tests.pdf import read_pages

PRINTABLE_TEXT = st.text(alphabet="iW é°Δ-\n", max_size=300)


def build_section(title, rows):
    return Section(title, "Summary", [Table([Column("Name", 1), Column("Value", 3)], rows)])


def build_rows(count):
    return [Row([Cell(f"row-{index}"), Cell("value")]) for index in range(count)]


def render_sections(sections):
    document = Document("Title", "Subtitle", "Footer", [], [Figure("Label", "1", "Detail")], sections)
    return pypdfium2.PdfDocument(render_document(document).content)


@pytest.fixture(scope="module")
def long_pdf():
    """Its table of contents takes more than one page."""
    return render_sections([build_section(f"Section {index}", build_rows(5)) for index in range(40)])


@settings(derandomize=True, deadline=None)
@given(PRINTABLE_TEXT)
def test_wrapped_lines_fit_the_width(text):
    assert all(measure_text(line, BODY) <= 40.001 for line in wrap_text(text, BODY, 40))


@settings(derandomize=True, deadline=None)
@given(PRINTABLE_TEXT)
def test_wrapping_loses_only_whitespace(text):
    assert "".join("".join(wrap_text(text, BODY, 40)).split()) == "".join(text.split())


def test_long_name_breaks_after_a_separator():
    assert wrap_text("Level2.AHU1.SupplyTemp", BODY, 60) == ("Level2.AHU1.", "SupplyTemp")


def test_wrapping_composes_accents():
    assert wrap_text("e\u0301", BODY, 40) == ("é",)


def test_truncated_text_ends_with_an_ellipsis():
    assert truncate_text("one two three four five", BODY, 40) == ("one two…",)


def test_every_page_has_its_number_and_the_total(long_pdf):
    pages = read_pages(long_pdf)

    assert all(f"Page {number} of {len(pages)}" in page for number, page in enumerate(pages, start=1))


def test_bookmarks_open_the_page_of_their_section(long_pdf):
    pages = read_pages(long_pdf)
    page_indexes = {item.get_title(): item.get_dest().get_index() for item in long_pdf.get_toc()}

    assert all(
        f"Section {index} Summary NAME" in pages[page_indexes[f"Section {index}"]] for index in range(40)
    )


def test_contents_give_the_page_number_of_a_section(long_pdf):
    pages = read_pages(long_pdf)

    assert f"Section 39 Summary {len(pages)} " in pages[1]


def test_table_header_repeats_on_every_page():
    body_pages = read_pages(render_sections([build_section("AHU-1", build_rows(100))]))[1:]

    assert ["NAME VALUE" in page for page in body_pages] == [True] * 4


def test_row_taller_than_a_page_keeps_all_its_text():
    note = " ".join(f"word{index}" for index in range(3000))

    pages = read_pages(render_sections([build_section("AHU-1", [Row([Cell("name"), Cell(note)])])]))

    assert set(note.split()) <= set(" ".join(pages).split())


@settings(derandomize=True, deadline=None, max_examples=30)
@given(st.lists(st.lists(st.integers(1, 120), max_size=8), min_size=1, max_size=5))
def test_no_block_overflows_its_page(line_counts_by_section):
    paginator = Paginator()
    for line_counts in line_counts_by_section:
        rows = [Row([Cell("name"), Cell("line\n" * line_count)]) for line_count in line_counts]
        paginator.add_section("AHU-1", lay_out_section(build_section("AHU-1", rows)))

    assert all(y + block.height <= CONTENT_HEIGHT for page in paginator.pages for y, block in page.blocks)
