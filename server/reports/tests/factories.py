from projects.tests.factories import ProjectRecordFactory
from reports.models import Report


class ReportFactory(ProjectRecordFactory):
    class Meta:
        model = Report

    kind = "point"
    time_zone = "UTC"
