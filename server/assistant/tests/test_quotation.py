import pytest

from documents.models import Passage
from documents.tests.factories import build_pdf, create_indexed_document

OUTPUTS_TABLE = [
    "# Outputs",
    ("# Type", "# IO-8 count", "# Rating"),
    ("Triac", "4", "0.5 A"),
    ("Relay", "2", "3 A"),
]


@pytest.fixture
def index_page(project, lead):
    return lambda lines: create_indexed_document(project, lead, content=build_pdf(["Datasheet."], lines))


def test_row_is_quoted_with_its_header_and_a_rule(index_page, post_question):
    index_page(OUTPUTS_TABLE)

    text = post_question("relay rating").json()["text"]

    assert text == "Outputs\nType\tIO-8 count\tRating\n———\n…\nRelay\t2\t3 A"


def test_header_has_no_rule_if_a_quoted_row_has_other_columns(index_page, post_question):
    index_page([*OUTPUTS_TABLE, ("Relay", "", "5 A")])

    text = post_question("relay rating").json()["text"]

    assert text == "Outputs\nType\tIO-8 count\tRating\n…\nRelay\t2\t3 A\nRelay\t5 A"


def test_passage_without_header_indexes_is_quoted_with_its_neighbours(index_page, post_question):
    index_page(OUTPUTS_TABLE)
    Passage.objects.update(header_indexes=[])

    text = post_question("relay rating").json()["text"]

    assert text.endswith("Triac\t4\t0.5 A\nRelay\t2\t3 A")
