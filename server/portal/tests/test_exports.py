import csv
import io

import pytest

from checkout.tests.factories import PointFactory
from portal.exports import format_cell
from portal.tests.requests import get_page
from punch.tests.factories import PunchItemFactory


def read_export(user, name, project, **query):
    text = get_page(user, name, project, **query).content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


@pytest.mark.parametrize("text", ["=1+1", "+A1", "-2+3", "@SUM(A1)", "\tA1", "\r=1", "  =1", "＝1+1"])
def test_formula_becomes_text(text):
    assert format_cell(text) == f"'{text}"


@pytest.mark.parametrize("text", ["-5.2", "+3", "ZN-T", "72 °F"])
def test_harmless_text_is_unchanged(text):
    assert format_cell(text) == text


def test_point_export_follows_the_filter(project, lead):
    PointFactory(project=project, controller__floor="L1")
    PointFactory(project=project, controller__floor="L2", name="=ΔP", check_status="na")

    rows = read_export(lead, "export-points", project, floor="L2")

    assert [(row["Point"], row["Status"]) for row in rows] == [("'=ΔP", "N/A")]


def test_punch_export_keeps_each_text_in_one_cell(project, lead):
    PunchItemFactory(project=project, title="@risk", description='Loose, "hot"\n=1+1')

    [row] = read_export(lead, "export-punch-items", project)

    assert (row["Title"], row["Description"]) == ("'@risk", 'Loose, "hot"\n=1+1')
