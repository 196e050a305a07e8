from io import BytesIO

from django.core.files.base import ContentFile
from reportlab.pdfgen.canvas import Canvas

from assistant_tools.sample_manuals import SAMPLE_MANUALS, render_manual
from devtools.demo.team import Team
from documents.services import upload_document
from projects.models import Project

PDF_PASSWORD = "halden"


def add_documents(project: Project, team: Team) -> None:
    """The Celery worker indexes them after the scenario commits."""
    _upload_files(project, team, {manual.title: render_manual(manual) for manual in SAMPLE_MANUALS})


def add_unindexable_documents(project: Project, team: Team) -> None:
    files = {
        "Damaged submittal": b"%PDF-1.7\n",
        "Locked price list": _draw_diagram(password=PDF_PASSWORD),
        "Scanned panel drawing": _draw_diagram(password=None),
    }
    _upload_files(project, team, files)


def _upload_files(project: Project, team: Team, files: dict[str, bytes]) -> None:
    for title, content in files.items():
        upload_document(project_id=project.id, user=team["lead"], title=title, file=ContentFile(content))


def _draw_diagram(*, password: str | None) -> bytes:
    """Return a PDF with no text."""
    output = BytesIO()
    canvas = Canvas(output, encrypt=password)
    canvas.grid(list(range(100, 501, 50)), [650, 700, 750])
    canvas.save()
    return output.getvalue()
