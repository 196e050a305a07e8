from io import BytesIO

from django.core.files.base import ContentFile
from reportlab.pdfgen.canvas import Canvas

from assistant_tools.sample_manuals import CONTROLLER_MANUAL, SAMPLE_MANUALS, render_manual
from checkout.models import ChecklistItemTemplate
from devtools.demo.team import Team
from documents.models import Document
from documents.services import upload_document
from projects.changes import open_system_change
from projects.models import Project

PDF_PASSWORD = "halden"
SPECIFICATIONS_PAGE = 3


def add_documents(project: Project, team: Team) -> None:
    """Upload the sample manuals, which the worker then indexes, and link a checklist item to one."""
    _upload_files(project, team, {manual.title: render_manual(manual) for manual in SAMPLE_MANUALS})
    with open_system_change(project_id=project.id) as change:
        item = ChecklistItemTemplate.objects.get(
            project=project, template__name="Air handler", label="Supply voltage"
        )
        item.document_id = Document.objects.get(project=project, title=CONTROLLER_MANUAL.title).id
        item.document_page = SPECIFICATIONS_PAGE
        change.save(item)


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
