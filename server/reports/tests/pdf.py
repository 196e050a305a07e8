import pypdfium2

from projects.changes import open_member_change
from reports.generation import generate_report
from reports.services import request_report


def queue_report(project, user, kind="point", **options):
    with open_member_change(project_id=project.id, user=user) as change:
        return request_report(change, kind=kind, **options)


def open_report_pdf(report):
    report.refresh_from_db()
    assert report.state == "ready", report.failure_reason
    with report.file.open("rb") as file:
        return pypdfium2.PdfDocument(file.read())


def generate_pdf(project, user, kind="point", **options):
    report = queue_report(project, user, kind, **options)
    generate_report(report_id=report.id)
    return open_report_pdf(report)


def read_pages(pdf):
    """Return each page's text, with every run of whitespace as one space."""
    return [" ".join(page.get_textpage().get_text_range().split()) for page in pdf]


def generate_text(project, user, kind="point", **options):
    return " ".join(read_pages(generate_pdf(project, user, kind, **options)))


def count_images(pdf):
    return sum(len(list(page.get_objects(filter=[pypdfium2.raw.FPDF_PAGEOBJ_IMAGE]))) for page in pdf)
