import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from checkout.models import PointCheck
from checkout.tests.factories import PointFactory
from punch.models import PunchItem
from sync.tests.requests import build_verdict, pull_changes, push_operations


@pytest.fixture
def points(project):
    return PointFactory.create_batch(8, project=project)


def count_push_queries(user, points):
    with CaptureQueriesContext(connection) as queries:
        push_operations(user, *(build_verdict(point, "pass") for point in points))
    return len(queries)


def list_outcomes(results):
    return [result["outcome"] for result in results]


def test_query_count_is_independent_of_verdict_count(points, technician):
    assert count_push_queries(technician, points[:2]) == count_push_queries(technician, points[2:])


def test_rejected_verdict_fails_alone(points, technician):
    results = push_operations(
        technician,
        build_verdict(points[0], "fail"),
        build_verdict(points[1], "na"),
        build_verdict(points[2], "pass"),
    )

    assert list_outcomes(results) == ["applied", "rejected", "applied"]
    assert (PointCheck.objects.count(), PunchItem.objects.count()) == (2, 1)


def test_verdict_sees_earlier_verdict_of_same_batch(points, technician):
    failure = build_verdict(points[0], "fail")

    push_operations(technician, failure, build_verdict(points[0], "pass", base=failure))

    assert PunchItem.objects.get().status == "resolved"


def test_verdict_repeated_in_batch_is_applied_once(points, technician):
    verdict = build_verdict(points[0], "pass")

    results = push_operations(technician, verdict, verdict)

    assert (list_outcomes(results), PointCheck.objects.count()) == (["applied", "applied"], 1)


def test_pull_skips_unchanged_tables(points, technician):
    cursor = pull_changes(technician)["cursor"]
    push_operations(technician, build_verdict(points[0], "pass"))

    with CaptureQueriesContext(connection) as queries:
        pull_changes(technician, cursor)

    assert not [query for query in queries if PunchItem._meta.db_table in query["sql"]]
