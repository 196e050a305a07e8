from io import BytesIO

from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import SimpleDocTemplate, Table

from documents.indexing.extraction import extract_pages
from documents.indexing.layout import build_rows
from documents.indexing.passages import build_passages
from documents.indexing.running_text import remove_running_text
from documents.indexing.terms import extract_measures, extract_terms
from documents.tests.factories import build_pdf


def read_passages(content):
    pages = extract_pages(content)
    remove_running_text(pages)
    return list(build_passages([build_rows(page) for page in pages]))


def draw_columns(*columns):
    """Draw each column completely before the next, as many PDF writers do."""
    output = BytesIO()
    canvas = Canvas(output)
    for column_index, lines in enumerate(columns):
        for line_index, line in enumerate(lines):
            canvas.drawString(40 + 280 * column_index, 700 - 14 * line_index, line)
    canvas.save()
    return output.getvalue()


def test_table_drawn_by_column_is_read_by_row():
    [passage] = read_passages(draw_columns(["Voltage", "Weight"], ["24 VAC", "0.6 kg"]))

    assert passage.lines == ["Voltage\t24 VAC", "Weight\t0.6 kg"]


def test_columns_of_prose_are_read_one_after_the_other():
    left_lines = ["This sentence is in the left column."] * 12
    right_lines = ["This sentence is in the right column."] * 12

    [passage] = read_passages(draw_columns(left_lines, right_lines))

    assert passage.lines == left_lines + right_lines


def test_ruled_row_keeps_its_multi_line_cell():
    output = BytesIO()
    table = Table([["Baud rate", "0 = 9600\n1 = 19200"]], style=[("GRID", (0, 0), (-1, -1), 0.5, "black")])
    SimpleDocTemplate(output).build([table])

    assert read_passages(output.getvalue())[0].lines == ["Baud rate\t0 = 9600 1 = 19200"]


def test_wrapped_sentence_is_one_line():
    [passage] = read_passages(build_pdf(["Mount the sensor", "above the floor."]))

    assert passage.lines == ["Mount the sensor above the floor."]


def test_section_keeps_its_heading_on_the_next_page():
    passages = read_passages(build_pdf(["Cover."], ["# Wiring", "Use copper."], ["Ground the shield."]))

    assert (passages[-1].page_number, passages[-1].headings) == (3, ["Wiring"])


def test_long_table_repeats_its_header_in_each_passage():
    rows = [(f"400{number}", "Present value of one analog input") for number in range(50)]

    passages = read_passages(build_pdf([("Register", "Description"), *rows]))

    assert [passage.lines[0] for passage in passages] == ["Register\tDescription"] * 2


def test_running_header_is_removed():
    pages = [[f"Guide, page {number}.", text] for number, text in enumerate(["Fit.", "Wire.", "Test."])]

    assert [passage.lines for passage in read_passages(build_pdf(*pages))] == [["Fit."], ["Wire."], ["Test."]]


def test_contents_entry_is_not_a_passage():
    assert read_passages(build_pdf(["Wiring ................ 4"])) == []


def test_spellings_of_a_model_number_have_the_same_terms():
    assert extract_terms("RS485") == extract_terms("rs-485") == extract_terms("RS 485") == ["rs", "485"]


def test_values_with_units_are_measures():
    assert extract_measures("24 VAC, 1.5 mm², 4 Vents") == {"@voltage", "@wiresize"}
