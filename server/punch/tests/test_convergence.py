from checkout.tests.factories import PointFactory
from photos.models import Photo
from punch.models import PunchItem
from punch.rules import derive_automatic_punch_id
from sync.tests.requests import build_operation, build_verdict, push_operations


def build_fail_with_evidence(point):
    item_id = str(derive_automatic_punch_id(subject_id=point.id, base_operation_id=None))
    return [
        build_verdict(point, "fail"),
        build_operation("photos.create", point.project_id, {"ownerType": "punch", "ownerId": item_id}),
        build_operation(
            "punchComments.create", point.project_id, {"punchItemId": item_id, "text": "No signal"}
        ),
    ]


def test_two_offline_fails_keep_both_sets_of_evidence_on_one_item(project, lead, technician):
    point = PointFactory(project=project)

    push_operations(lead, *build_fail_with_evidence(point))
    push_operations(technician, *build_fail_with_evidence(point))

    item = PunchItem.objects.get()
    assert {comment.author for comment in item.comments.all()} == {lead, technician}
    assert {photo.taken_by for photo in Photo.objects.filter(owner_id=item.id)} == {lead, technician}
