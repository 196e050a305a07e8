from dataclasses import dataclass
from functools import partial
from uuid import UUID

from django.conf import settings
from django.core.exceptions import PermissionDenied
from django.utils import timezone

from accounts.models import User
from assistant.engine.quotation import build_quotation
from assistant.engine.search import find_answer_passages
from assistant.models import AnswerKind, AssistantMessage, MessageRole
from assistant.written_answers import write_answer
from checkout.models import Controller
from documents.models import Passage
from projects.changes import NOT_A_MEMBER_MESSAGE, open_member_change
from projects.selectors import list_member_projects

NOT_FOUND_TEXT = "Not found in project documents"


@dataclass(frozen=True)
class Answer:
    kind: AnswerKind
    text: str
    cited_passages: list[Passage]


def ask_question(
    *, user: User, project_id: UUID, question: str, controller_id: UUID | None = None
) -> AssistantMessage:
    """Answer `question`, add both to the user's history, and return the answer.

    Asking changes no project data, so every role may do it, also in a closed project.
    """
    if not list_member_projects(user=user).filter(id=project_id).exists():
        raise PermissionDenied(NOT_A_MEMBER_MESSAGE)
    asked_at = timezone.now()
    # A controller that has not synced yet, or belongs to another project, does not steer the search.
    controller = (
        Controller.objects.filter(project=project_id, id=controller_id).first() if controller_id else None
    )
    answer = _find_answer(project_id=project_id, question=question, controller=controller)

    build_message = partial(AssistantMessage, project_id=project_id, user=user, controller_id=controller_id)
    answer_message = build_message(
        role=MessageRole.ASSISTANT,
        text=answer.text,
        answer_kind=answer.kind,
        citations=[
            {"documentId": str(passage.document_id), "page": passage.page_number}
            for passage in answer.cited_passages
        ],
    )
    with open_member_change(project_id=project_id, user=user) as change:
        change.save_many(
            [build_message(role=MessageRole.USER, text=question, created_at=asked_at), answer_message]
        )
    return answer_message


def _find_answer(*, project_id: UUID, question: str, controller: Controller | None) -> Answer:
    controller_model = (controller and controller.model) or ""
    sources = find_answer_passages(
        project_id=project_id, question=question, controller_model=controller_model
    )
    if not sources:
        return Answer(AnswerKind.NOT_FOUND, NOT_FOUND_TEXT, [])
    if settings.ASSISTANT_MODEL_URL and (written := write_answer(question=question, sources=sources)):
        return Answer(AnswerKind.WRITTEN, written.text, [source.passage for source in written.cited_sources])
    return Answer(AnswerKind.QUOTATION, build_quotation(sources[0]), [source.passage for source in sources])
