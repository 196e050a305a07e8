from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVectorField
from django.db import models
from django.utils import timezone

from accounts.models import User
from jobs.models import Job
from projects.models import Project, ProjectRecord

MAX_FILE_MEGABYTES = 100
MAX_PAGE_COUNT = 2000
MAX_TITLE_LENGTH = 200


class IndexState(models.TextChoices):
    PENDING = "pending", "Indexing"
    INDEXED = "indexed", "Searchable"
    FAILED = "failed", "Not searchable"


class IndexFailure(models.TextChoices):
    ENCRYPTED = "encrypted", "This PDF needs a password. Upload a copy without one to search it."
    CORRUPT = "corrupt", "This PDF is damaged and can't be opened. Upload another copy."
    NO_TEXT = "no_text", "This PDF has only pictures, like a scan. Upload a copy with text to search it."
    TOO_MANY_PAGES = "too_many_pages", f"This PDF has over {MAX_PAGE_COUNT:,} pages. Split it to search it."
    INTERRUPTED = "interrupted", "Indexing stopped before it finished. Try again."


class Document(ProjectRecord, Job):
    task_name = "documents.index"

    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    file = models.FileField(max_length=200)
    byte_count = models.PositiveIntegerField()
    # 0 until the PDF has been opened.
    page_count = models.PositiveIntegerField(default=0)
    index_state = models.CharField(max_length=10, choices=IndexState, default=IndexState.PENDING)
    index_failure = models.CharField(max_length=20, choices=IndexFailure, null=True)
    uploaded_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.title


class DocumentPage(models.Model):
    """The text of one page, which devices download for offline search."""

    document = models.ForeignKey(Document, on_delete=models.CASCADE, related_name="pages", db_index=False)
    number = models.PositiveIntegerField()
    text = models.TextField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["document", "number"], name="unique_document_page")]

    def __str__(self) -> str:
        return f"Page {self.number} of document {self.document_id}"


class Passage(models.Model):
    """Consecutive sentences or table rows of one section on one page."""

    document = models.ForeignKey(Document, on_delete=models.CASCADE, related_name="+")
    page_number = models.PositiveIntegerField()
    # Outermost first.
    headings = ArrayField(models.TextField())
    lines = ArrayField(models.TextField())
    # For each line, the index of the line that labels its cells. Empty if version 0.1.0 indexed the document.
    header_indexes = ArrayField(models.PositiveSmallIntegerField(null=True), db_default=[])
    # The terms of `extract_index_terms`, which PostgreSQL stores without parsing them again.
    search_vector = SearchVectorField()

    class Meta:
        indexes = [GinIndex(fields=["search_vector"], name="passage_search", fastupdate=False)]

    def __str__(self) -> str:
        return f"Passage on page {self.page_number} of document {self.document_id}"

    def get_header_index(self, line_index: int) -> int | None:
        return self.header_indexes[line_index] if self.header_indexes else None


class DocumentTerm(models.Model):
    """How often a document uses a term, so that a search can weigh terms without counting passages."""

    project = models.ForeignKey(Project, on_delete=models.CASCADE, related_name="+", db_index=False)
    document = models.ForeignKey(Document, on_delete=models.CASCADE, related_name="+")
    term = models.TextField()
    passage_count = models.PositiveIntegerField()
    # In the first page's largest text, or in a running header or footer.
    is_on_cover = models.BooleanField()

    class Meta:
        indexes = [models.Index(fields=["project", "term"], name="document_term_lookup")]

    def __str__(self) -> str:
        return f"{self.term} in document {self.document_id}"
