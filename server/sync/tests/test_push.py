from uuid import uuid4

import pytest

from accounts.tests.factories import create_api_client
from checkout.models import PointCheck
from checkout.tests.factories import PointFactory
from projects.models import Project, ProjectMember
from projects.tests.factories import create_test_project, remove_user
from sync.tests.requests import build_operation, build_verdict, push_operations


@pytest.fixture
def point(project):
    return PointFactory(project=project)


def build_project_creation(project_id):
    return build_operation("projects.create", project_id, {"name": "Tower B", "siteName": ""})


def test_creator_of_project_becomes_its_lead(lead):
    project_id = uuid4()

    push_operations(lead, build_project_creation(project_id))

    assert ProjectMember.objects.get(project=project_id, user=lead).role == "lead"


def test_technician_cannot_create_project(technician):
    [result] = push_operations(technician, build_project_creation(uuid4()))

    assert result["error"] == "Only leads can create projects."


def test_creating_existing_project_grants_no_membership(project, non_member):
    push_operations(non_member, build_project_creation(project.id))

    assert not ProjectMember.objects.filter(user=non_member).exists()


def test_non_member_cannot_write(point, non_member):
    [result] = push_operations(non_member, build_verdict(point, "pass"))

    assert (result["outcome"], PointCheck.objects.count()) == ("rejected", 0)


def test_record_of_another_project_cannot_be_written(point, non_member):
    own_project = create_test_project(non_member)

    [result] = push_operations(non_member, {**build_verdict(point, "pass"), "projectId": str(own_project.id)})

    assert (result["outcome"], PointCheck.objects.count()) == ("rejected", 0)


def test_closed_project_is_read_only(project, point, technician):
    Project.objects.filter(id=project.id).update(status="closed")

    [result] = push_operations(technician, build_verdict(point, "pass"))

    assert "closed" in result["error"]


def test_resend_returns_first_outcome_without_applying_again(point, technician):
    verdict = build_verdict(point, "pass")
    first_results = push_operations(technician, verdict)

    assert push_operations(technician, verdict) == first_results
    assert PointCheck.objects.count() == 1


def test_removed_member_receives_receipt_of_earlier_operation(project, point, technician):
    verdict = build_verdict(point, "pass")
    push_operations(technician, verdict)
    remove_user(project, technician)

    [result] = push_operations(technician, verdict)

    assert result["outcome"] == "applied"


def test_malformed_operation_is_rejected_alone(point, technician):
    results = push_operations(technician, build_verdict(point, "maybe"), "text", build_verdict(point, "pass"))

    assert [result["outcome"] for result in results] == ["rejected", "rejected", "applied"]


def test_rejection_of_malformed_operation_names_the_field(point, technician):
    [result] = push_operations(technician, build_verdict(point, "maybe"))

    assert result["error"].startswith("checkStatus:")


def test_operation_is_deferred_behind_its_rejected_prerequisite(point, technician):
    rejected = build_verdict(point, "na")
    dependent = {**build_verdict(point, "pass", base=rejected), "prerequisiteIds": [rejected["id"]]}

    results = push_operations(technician, rejected, dependent)

    assert [result["outcome"] for result in results] == ["rejected", "deferred"]


def test_oversized_batch_gets_413(lead):
    operations = [{}] * 501

    response = create_api_client(lead).post("/api/sync", {"operations": operations}, format="json")

    assert response.status_code == 413


def test_operation_from_year_1_is_rejected(point, technician):
    operation = {**build_verdict(point, "pass"), "changedAt": "0001-01-01T00:00:00Z"}

    assert push_operations(technician, operation)[0]["error"] == "changedAt: The year must be 1900 or later."
