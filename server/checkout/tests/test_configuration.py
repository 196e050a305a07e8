from uuid import uuid4

import pytest
from rest_framework.serializers import CharField

from checkout.models import Controller, InstallReview, Point
from checkout.sync.configuration import ControllerConfigurationSerializer, PointConfigurationSerializer
from checkout.tests.factories import ControllerFactory, PointFactory
from common.tests.contract import load_contract_cases
from photos.tests.factories import PhotoFactory
from projects.tests.factories import create_test_project
from punch.tests.factories import PunchItemFactory
from sync.tests.requests import build_operation, build_verdict, push_operations


@pytest.fixture
def point(project):
    return PointFactory(project=project, terminal="UI-1", tolerance="1")


def build_controller_import(project, **fields):
    row = {"id": str(uuid4()), "externalId": "AHU-1", "name": "AHU-1", "deviceInstance": 7, **fields}
    return build_operation("controllers.create", project.id, {"rows": [row]})


def build_point_import(point, **fields):
    row = {
        "id": str(point.id),
        "controllerId": str(point.controller_id),
        "externalId": point.external_id,
        "name": point.name,
        "objectType": point.object_type,
        "objectInstance": point.object_instance,
        **fields,
    }
    return build_operation("points.create", point.project_id, {"rows": [row]})


def build_delete(table, record):
    return build_operation(f"{table}.delete", record.project_id, {"ids": [str(record.id)]})


@pytest.mark.parametrize("case", load_contract_cases("configuration-field-lengths"))
def test_field_lengths_match_contract(case):
    serializer = {"controllers": ControllerConfigurationSerializer, "points": PointConfigurationSerializer}
    fields = serializer[case["table"]]().fields

    max_lengths = {name: field.max_length for name, field in fields.items() if isinstance(field, CharField)}

    assert max_lengths == case["maxLengths"]


def test_technician_imports_controller(project, technician):
    push_operations(technician, build_controller_import(project, floor="L2"))

    assert list(Controller.objects.values_list("name", "floor")) == [("AHU-1", "L2")]


def test_manager_cannot_import(project, manager):
    [result] = push_operations(manager, build_controller_import(project))

    assert "doesn't allow" in result["error"]


def test_two_imports_of_one_id_make_one_controller(project, lead, technician):
    controller_id = str(uuid4())
    push_operations(lead, build_controller_import(project, id=controller_id, floor="L2"))

    push_operations(technician, build_controller_import(project, id=controller_id, model="PXC4"))

    assert list(Controller.objects.values_list("floor", "model")) == [("L2", "PXC4")]


def test_import_rejects_used_device_instance(project, lead):
    ControllerFactory(project=project, name="VAV-9", device_instance=7)

    [result] = push_operations(lead, build_controller_import(project))

    assert result["error"] == "Device instance 7 is already used by VAV-9."


def test_import_cannot_overwrite_controller_of_another_project(project, lead, non_member):
    other_controller = ControllerFactory(project=create_test_project(non_member), name="Other")

    push_operations(lead, build_controller_import(project, id=str(other_controller.id)))

    assert Controller.objects.get().name == "Other"


def test_import_rejects_point_of_missing_controller(point, lead):
    [result] = push_operations(lead, build_point_import(point, id=str(uuid4()), controllerId=str(uuid4())))

    assert result["error"] == "A controller of these points is no longer in the project."


def test_import_rejects_second_point_for_one_object(point, lead):
    [result] = push_operations(lead, build_point_import(point, id=str(uuid4())))

    assert result["error"] == "This change duplicates a record that already exists."


def test_merge_keeps_verdict_and_omitted_fields(point, lead):
    push_operations(lead, build_verdict(point, "pass"), build_point_import(point, name="Renamed"))

    point.refresh_from_db()
    assert (point.name, point.check_status, point.terminal) == ("Renamed", "pass", "UI-1")


def test_technician_import_keeps_lead_only_fields(point, technician):
    push_operations(technician, build_point_import(point, tolerance="9", isProtected=True))

    point.refresh_from_db()
    assert (point.tolerance, point.is_protected) == ("1", False)


def test_import_omits_invalid_tolerance_and_applies_other_fields(point, lead):
    push_operations(lead, build_point_import(point, name="Renamed", tolerance="tight"))

    point.refresh_from_db()
    assert (point.name, point.tolerance) == ("Renamed", "1")


def test_import_restores_deleted_point_without_old_values(point, lead):
    push_operations(lead, build_delete("points", point), build_point_import(point))

    assert Point.objects.get().terminal is None


def test_controller_delete_includes_its_points(point, lead):
    push_operations(lead, build_delete("controllers", point.controller))

    assert (Controller.objects.count(), Point.objects.count()) == (0, 0)


def test_manager_cannot_delete(point, manager):
    results = push_operations(
        manager, build_delete("points", point), build_delete("controllers", point.controller)
    )

    assert [result["outcome"] for result in results] == ["rejected", "rejected"]


def test_delete_ignores_point_of_another_project(project, lead, non_member):
    other_point = PointFactory(project=create_test_project(non_member))

    push_operations(lead, build_operation("points.delete", project.id, {"ids": [str(other_point.id)]}))

    assert Point.objects.get() == other_point


def test_delete_refuses_point_with_checkout_history(point, lead):
    [_, result] = push_operations(lead, build_verdict(point, "pass"), build_delete("points", point))

    assert "checkout has been recorded" in result["error"]


def test_replace_is_refused_after_checkout_on_another_controller(project, point, lead):
    InstallReview.objects.create(
        project=project,
        controller=ControllerFactory(project=project),
        action="submit",
        author=lead,
        created_at=project.created_at,
    )

    [result] = push_operations(lead, build_delete("controllers", point.controller))

    assert "checkout has been recorded" in result["error"]


def test_delete_refuses_controller_whose_point_has_punch_item(project, point, lead):
    punch_item = PunchItemFactory(project=project, point=point)

    [result] = push_operations(lead, build_delete("controllers", point.controller))

    assert f"punch item #{punch_item.number}" in result["error"]


def test_delete_refuses_controller_with_photo(project, point, lead):
    PhotoFactory(project=project, owner_type="controller", owner_id=point.controller_id, taken_by=lead)

    [result] = push_operations(lead, build_delete("controllers", point.controller))

    assert "has photos" in result["error"]


def test_offline_verdict_on_replaced_point_is_rejected(point, lead, technician):
    push_operations(lead, build_delete("controllers", point.controller))

    [result] = push_operations(technician, build_verdict(point, "pass"))

    assert result["error"] == "This point is no longer in the project."
