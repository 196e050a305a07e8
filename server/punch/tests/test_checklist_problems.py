from uuid import uuid4

import pytest
from django.utils import timezone

from checkout.models import ChecklistItemTemplate, ChecklistResponse, ChecklistTemplate
from checkout.tests.factories import ControllerFactory
from projects.changes import open_member_change
from punch.models import PunchItem
from punch.services.automatic import Defect
from punch.services.checklist_problems import report_checklist_problem, resolve_checklist_problem

DEFECT = Defect(title="Supply voltage is out of limits", description="", is_created_on_device=True)


@pytest.fixture
def response(project, lead):
    template = ChecklistTemplate.objects.create(project=project, name="VAV")
    return ChecklistResponse.objects.create(
        project=project,
        controller=ControllerFactory(project=project),
        item_template=ChecklistItemTemplate.objects.create(
            project=project, template=template, order=0, label="Supply voltage", type="number"
        ),
        answered_by=lead,
        answered_at=timezone.now(),
    )


def track_answer(service, response, **arguments):
    with open_member_change(project_id=response.project_id, user=response.answered_by) as change:
        service(change, response=response, operation_id=uuid4(), changed_at=timezone.now(), **arguments)


def test_problem_creates_item_on_the_controller(response):
    track_answer(report_checklist_problem, response, defect=DEFECT)

    item = PunchItem.objects.get()
    assert (item.source, item.status, item.controller) == ("checklist_fail", "open", response.controller)


def test_repeated_problem_creates_no_second_item(response):
    track_answer(report_checklist_problem, response, defect=DEFECT)

    track_answer(report_checklist_problem, response, defect=DEFECT)

    assert PunchItem.objects.count() == 1


def test_good_answer_resolves_item(response):
    track_answer(report_checklist_problem, response, defect=DEFECT)

    track_answer(resolve_checklist_problem, response)

    assert PunchItem.objects.get().status == "resolved"


def test_recurring_problem_reopens_item(response):
    track_answer(report_checklist_problem, response, defect=DEFECT)
    track_answer(resolve_checklist_problem, response)

    track_answer(report_checklist_problem, response, defect=DEFECT)

    assert PunchItem.objects.get().status == "reopened"
