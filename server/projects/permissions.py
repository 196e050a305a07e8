"""Which role may do what. `contract/permissions.json` holds the cases shared with the app."""

from enum import StrEnum

from projects.models import ProjectStatus, Role


class Action(StrEnum):
    ASSIGN_WORK = "assignWork"
    CHANGE_PROJECT_STATUS = "changeProjectStatus"
    CLOSE_PUNCH_ITEM = "closePunchItem"
    COMMAND_POINT = "commandPoint"
    COMMENT_ON_PUNCH_ITEM = "commentOnPunchItem"
    EDIT_CONFIGURATION = "editConfiguration"
    EDIT_PROJECT = "editProject"
    EDIT_PUNCH_ITEM = "editPunchItem"
    EDIT_TEMPLATES = "editTemplates"
    GENERATE_REPORT = "generateReport"
    IMPORT_CONFIGURATION = "importConfiguration"
    MANAGE_DOCUMENTS = "manageDocuments"
    MANAGE_TEAM = "manageTeam"
    RECORD_CHECKOUT = "recordCheckout"
    RELEASE_ANY_COMMAND = "releaseAnyCommand"
    REOPEN_INSTALL = "reopenInstall"
    REOPEN_PUNCH_ITEM = "reopenPunchItem"
    REVIEW_INSTALL = "reviewInstall"


_ALL_ROLES = {Role.TECHNICIAN, Role.LEAD, Role.MANAGER}
_FIELD_ROLES = {Role.TECHNICIAN, Role.LEAD}
_SUPERVISOR_ROLES = {Role.LEAD, Role.MANAGER}

_ROLES_BY_ACTION = {
    Action.ASSIGN_WORK: _SUPERVISOR_ROLES,
    Action.CHANGE_PROJECT_STATUS: _SUPERVISOR_ROLES,
    Action.CLOSE_PUNCH_ITEM: _SUPERVISOR_ROLES,
    Action.COMMAND_POINT: _FIELD_ROLES,
    Action.COMMENT_ON_PUNCH_ITEM: _ALL_ROLES,
    Action.EDIT_CONFIGURATION: {Role.LEAD},
    Action.EDIT_PROJECT: _SUPERVISOR_ROLES,
    Action.EDIT_PUNCH_ITEM: _FIELD_ROLES,
    Action.EDIT_TEMPLATES: {Role.LEAD},
    Action.GENERATE_REPORT: _ALL_ROLES,
    Action.IMPORT_CONFIGURATION: _FIELD_ROLES,
    Action.MANAGE_DOCUMENTS: _SUPERVISOR_ROLES,
    Action.MANAGE_TEAM: _SUPERVISOR_ROLES,
    Action.RECORD_CHECKOUT: _FIELD_ROLES,
    Action.RELEASE_ANY_COMMAND: {Role.LEAD},
    Action.REOPEN_INSTALL: {Role.LEAD},
    Action.REOPEN_PUNCH_ITEM: _ALL_ROLES,
    Action.REVIEW_INSTALL: _SUPERVISOR_ROLES,
}
_CLOSED_PROJECT_ACTIONS = {Action.CHANGE_PROJECT_STATUS, Action.GENERATE_REPORT}


def is_action_allowed(*, action: Action, role: str, project_status: str) -> bool:
    if project_status == ProjectStatus.CLOSED and action not in _CLOSED_PROJECT_ACTIONS:
        return False
    return role in _ROLES_BY_ACTION[action]
