from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.db import connection
from django.utils import timezone

from checkout.models import PointCheck
from checkout.tests.factories import ControllerFactory, PointFactory
from sync.tests.requests import build_operation, build_verdict, pull_changes, push_operations


def run_and_close_connection(function, *arguments, **keyword_arguments):
    try:
        return function(*arguments, **keyword_arguments)
    finally:
        connection.close()


def build_notes_update(controller, *, age, **fields):
    payload = {"ids": [str(controller.id)], **fields}
    return build_operation(
        "controllers.update", controller.project_id, payload, changed_at=timezone.now() - age
    )


@pytest.mark.django_db(transaction=True)
def test_commit_order_skips_no_row(project, lead):
    pulled_ids, cursor = set(), None
    with ThreadPoolExecutor(max_workers=6) as executor:
        writes = [
            executor.submit(
                run_and_close_connection, ControllerFactory, project=project, device_instance=index
            )
            for index in range(90)
        ]
        is_last_pull = False
        while not is_last_pull:
            is_last_pull = all(write.done() for write in writes)
            page = pull_changes(lead, cursor)
            cursor = page["cursor"]
            pulled_ids.update(row["id"] for row in page["rows"].get("controllers", []))

    assert pulled_ids == {str(write.result().id) for write in writes}


@pytest.mark.django_db(transaction=True)
def test_simultaneous_duplicates_apply_once(project, technician):
    verdict = build_verdict(PointFactory(project=project), "pass")

    with ThreadPoolExecutor(max_workers=4) as executor:
        replies = list(
            executor.map(lambda _: run_and_close_connection(push_operations, technician, verdict), range(4))
        )

    assert {result["outcome"] for [result] in replies} == {"applied"}
    assert PointCheck.objects.count() == 1


def test_older_edit_loses_to_newer_edit_of_the_same_field(project, lead):
    controller = ControllerFactory(project=project)

    push_operations(
        lead,
        build_notes_update(controller, age=timedelta(hours=1), notes="Newer"),
        build_notes_update(controller, age=timedelta(hours=2), notes="Older"),
    )

    controller.refresh_from_db()
    assert controller.notes == "Newer"


def test_edits_of_different_fields_both_apply(project, lead):
    controller = ControllerFactory(project=project)

    push_operations(
        lead,
        build_notes_update(controller, age=timedelta(hours=1), notes="Newer"),
        build_notes_update(controller, age=timedelta(hours=2), floor="L2"),
    )

    controller.refresh_from_db()
    assert (controller.notes, controller.floor) == ("Newer", "L2")


def test_future_timestamp_does_not_block_later_edits(project, lead):
    controller = ControllerFactory(project=project)
    push_operations(lead, build_notes_update(controller, age=timedelta(days=-1), notes="From tomorrow"))

    push_operations(lead, build_notes_update(controller, age=timedelta(0), notes="Later"))

    controller.refresh_from_db()
    assert controller.notes == "Later"
