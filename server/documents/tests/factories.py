from io import BytesIO

from django.core.files.base import ContentFile
from reportlab.pdfgen.canvas import Canvas

from documents.indexing.store import index_document
from documents.services import upload_document

LINE_SPACING = 14
COLUMN_WIDTH = 170


def build_pdf(*pages, password=None):
    """Each page is a list of lines. A line is text, "# heading", or a tuple of table cells."""
    output = BytesIO()
    canvas = Canvas(output, encrypt=password)
    for lines in pages:
        for line_index, line in enumerate(lines):
            for column_index, text in enumerate(line if isinstance(line, tuple) else (line,)):
                is_heading = text.startswith("# ")
                canvas.setFont("Helvetica-Bold" if is_heading else "Helvetica", 13 if is_heading else 10)
                canvas.drawString(
                    50 + column_index * COLUMN_WIDTH, 780 - line_index * LINE_SPACING, text.removeprefix("# ")
                )
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def create_document(project, user, *, title="FC-200 manual", content=None):
    """Return a pending document. Its task is queued on commit, which tests never reach by default."""
    file = ContentFile(content or build_pdf(["Supply voltage is 24 VAC."]))
    return upload_document(project_id=project.id, user=user, title=title, file=file)


def create_indexed_document(project, user, **fields):
    document = create_document(project, user, **fields)
    index_document(document_id=document.id)
    document.refresh_from_db()
    return document
