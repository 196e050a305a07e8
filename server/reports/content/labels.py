from reports.content.controllers import describe_location
from reports.content.snapshot import list_report_controllers
from reports.models import Report
from reports.pdf.labels import Label


def list_labels(report: Report) -> list[Label]:
    return [
        Label(
            code=controller.label_code or str(controller.device_instance),
            name=controller.name,
            device=f"Device {controller.device_instance}",
            location=describe_location(controller),
            project_name=report.project.name,
        )
        for controller in list_report_controllers(report)
    ]
