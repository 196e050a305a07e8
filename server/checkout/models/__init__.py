from checkout.models.checklists import (
    ChecklistItemTemplate,
    ChecklistItemType,
    ChecklistResponse,
    ChecklistTemplate,
    InstallAction,
    InstallReview,
)
from checkout.models.controllers import MAX_DEVICE_INSTANCE, Controller, InstallStatus
from checkout.models.points import COMPLETED_CHECK_STATUSES, CheckStatus, ObjectType, Point, PointCheck

__all__ = [
    "COMPLETED_CHECK_STATUSES",
    "MAX_DEVICE_INSTANCE",
    "CheckStatus",
    "ChecklistItemTemplate",
    "ChecklistItemType",
    "ChecklistResponse",
    "ChecklistTemplate",
    "Controller",
    "InstallAction",
    "InstallReview",
    "InstallStatus",
    "ObjectType",
    "Point",
    "PointCheck",
]
