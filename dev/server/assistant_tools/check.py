"""Indexes a directory of PDFs, asks each question of a JSON Lines file, and prints one JSON line for each."""

import json
import sys
from argparse import ArgumentParser
from pathlib import Path

from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile

from accounts.models import User
from assistant.services import ask_question
from assistant_tools.temporary_project import create_empty_project, open_temporary_database
from documents.models import MAX_TITLE_LENGTH
from documents.services import upload_document
from projects.models import Project


def run_check() -> None:
    parser = ArgumentParser(prog="npm run --silent check:assistant --", description=__doc__)
    parser.add_argument("pdf_directory", type=Path)
    parser.add_argument("questions_file", type=Path)
    arguments = parser.parse_args()
    pdf_paths = sorted(arguments.pdf_directory.glob("*.[pP][dD][fF]"))
    if not pdf_paths:
        parser.error(f"pdf_directory has no PDF file: {arguments.pdf_directory}")
    try:
        questions = _read_questions(arguments.questions_file)
    except (OSError, ValueError) as error:
        parser.error(f"questions_file cannot be read: {error}")

    with open_temporary_database() as lead:
        project = create_empty_project(lead=lead)
        file_names = _upload_documents(pdf_paths, project=project, lead=lead)
        for question in questions:
            answer = ask_question(user=lead, project_id=project.id, question=question)
            citations = [
                {"document": file_names[citation["documentId"]], "page": citation["page"]}
                for citation in answer.citations
            ]
            print(json.dumps({"question": question, "text": answer.text, "citations": citations}))


def _read_questions(path: Path) -> list[str]:
    questions = []
    for line in filter(str.strip, path.read_text(encoding="utf-8-sig").split("\n")):
        match json.loads(line):
            case {"question": str(question)}:
                questions.append(question)
            case _:
                raise ValueError(f'line has no "question" string: {line}')
    return questions


def _upload_documents(paths: list[Path], *, project: Project, lead: User) -> dict[str, str]:
    """Return file names by document ID. A file that cannot be indexed is reported on standard error."""
    file_names = {}
    for path in paths:
        try:
            document = upload_document(
                project_id=project.id,
                user=lead,
                title=path.stem[:MAX_TITLE_LENGTH],
                file=ContentFile(path.read_bytes()),
            )
        except ValidationError as error:
            print(f"{path.name}: {error.message}", file=sys.stderr)
            continue
        document.refresh_from_db()
        if document.index_failure:
            print(f"{path.name}: {document.get_index_failure_display()}", file=sys.stderr)
        file_names[str(document.id)] = path.name
    return file_names
