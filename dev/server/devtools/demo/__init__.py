from collections.abc import Callable

from django.db import transaction

from devtools.demo.building import add_building, add_small_building
from devtools.demo.documents import add_documents, add_unindexable_documents
from devtools.demo.installs import add_installs, add_small_installs
from devtools.demo.long_names import add_long_punch_item, lengthen_names
from devtools.demo.photos import add_punch_photos
from devtools.demo.punch import add_punch_items
from devtools.demo.reports import add_partly_checked_air_handler, add_reports, complete_first_box
from devtools.demo.team import Team, create_team, create_team_project
from devtools.demo.verdicts import add_verdicts
from projects.models import Project

# Each scenario is a project with the whole team, followed by these steps.
SCENARIO_STEPS: dict[str, list[Callable[[Project, Team], None]]] = {
    "empty": [],
    "small": [add_small_building],
    "documents": [add_small_building, add_documents],
    "unindexable-documents": [add_unindexable_documents],
    "installs": [add_small_building, add_small_installs],
    "many-installs": [add_building, add_installs],
    "checked": [add_partly_checked_air_handler],
    "reports": [add_small_building, complete_first_box, add_reports],
    "long-names": [
        add_small_building,
        add_small_installs,
        complete_first_box,
        add_documents,
        add_reports,
        add_long_punch_item,
        lengthen_names,
    ],
    "demo": [
        add_building,
        add_installs,
        add_verdicts,
        add_documents,
        add_punch_items,
        add_punch_photos,
    ],
}


@transaction.atomic
def create_scenario(name: str, *, email_domain: str) -> tuple[Team, Project | None]:
    """Create new accounts and, unless `name` is "accounts", their project."""
    team = create_team(email_domain)
    if name == "accounts":
        return team, None
    project = create_team_project(team)
    for add_step in SCENARIO_STEPS[name]:
        add_step(project, team)
    return team, project
