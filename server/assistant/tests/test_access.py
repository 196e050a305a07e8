from documents.services import delete_document
from documents.tests.factories import create_indexed_document
from projects.changes import open_member_change
from projects.tests.factories import create_test_project
from sync.tests.requests import pull_changes


def test_non_member_cannot_ask(post_question, non_member):
    assert post_question("supply voltage", user=non_member).status_code == 403


def test_other_projects_documents_are_not_read(post_question, lead):
    create_indexed_document(create_test_project(lead, name="Tower B"), lead)

    assert post_question("supply voltage", user=lead).json()["citations"] == []


def test_deleted_document_is_not_read(post_question, project, lead, controller_manual):
    with open_member_change(project_id=project.id, user=lead) as change:
        delete_document(change, document_id=controller_manual.id)

    assert post_question("supply voltage").json()["citations"] == []


def test_question_over_length_limit_is_refused(post_question):
    assert post_question("a" * 501).status_code == 400


def test_user_pulls_question_and_answer(post_question, technician):
    post_question("supply voltage")

    rows = pull_changes(technician)["rows"]["assistantMessages"]
    assert [(row["role"], row["text"]) for row in rows] == [
        ("user", "supply voltage"),
        ("assistant", "Not found in project documents"),
    ]


def test_history_is_not_sent_to_other_members(post_question, lead):
    post_question("supply voltage")

    assert not pull_changes(lead)["rows"].get("assistantMessages")
