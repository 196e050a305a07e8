from checkout.tests.factories import PointFactory
from portal.selectors.activity import list_controller_events
from sync.tests.requests import build_undo, build_verdict, push_operations


def test_undo_names_the_restored_status_and_is_not_shown_as_a_verdict(project, technician):
    point = PointFactory(project=project)
    first_pass = build_verdict(point, "pass", note="Probe was in the sun")
    failure = build_verdict(point, "fail", base=first_pass)
    push_operations(technician, first_pass, failure, build_undo(failure))

    event = list_controller_events(controller=point.controller)[0]

    assert (event.kind, event.verb, event.detail) == ("unchecked", "undid a verdict on", "Back to Pass.")
