import pytest

from documents.indexing.extraction import extract_pages
from documents.indexing.layout import build_rows
from documents.indexing.passages import build_passages
from documents.tests.factories import build_pdf

HEADER = ("# Type", "# FC-200 count")
ROW = ("Relay", "2")


def read_header_indexes(*lines):
    """Return the header indexes of a page's last passage."""
    *_, passage = build_passages([build_rows(page) for page in extract_pages(build_pdf(lines))])
    return passage.header_indexes


def test_bold_first_row_is_the_header_of_the_rows_below():
    assert read_header_indexes("Outputs vary.", HEADER, ROW, ("Triac", "4")) == [None, None, 1, 1]


@pytest.mark.parametrize(
    "lines",
    [
        [("Housing", "Plastic"), ROW],
        [("# 24", "# 230"), ROW],
        [("Triac", "4"), HEADER, ROW],
        [HEADER, ("Triac", "4"), ("# Part", "# Price"), ROW],
        [HEADER, ("Triac", "4"), "Order these separately.", ROW],
        [(*HEADER, "# Notes"), ROW],
        [("", *HEADER), ROW],
    ],
    ids=[
        "first row is not bold",
        "first row has only numbers",
        "bold row is not the first",
        "another bold row intervenes",
        "text intervenes",
        "row has an empty cell",
        "columns are offset",
    ],
)
def test_row_has_no_header_when_it_is_ambiguous(lines):
    assert read_header_indexes(*lines)[-1] is None


def test_row_in_a_later_passage_keeps_its_header():
    rows = [(f"400{number}", "Present value of one analog input") for number in range(50)]

    assert read_header_indexes(HEADER, *rows)[:2] == [None, 0]
