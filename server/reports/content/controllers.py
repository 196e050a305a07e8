from checkout.models import Controller
from reports.content.formatting import MISSING_VALUE, join_parts
from reports.pdf.document import Fact


def describe_location(controller: Controller) -> str:
    return join_parts([controller.floor, controller.location])


def list_controller_facts(controller: Controller) -> list[Fact]:
    address = join_parts(
        [
            controller.ip_address,
            None if controller.network_number is None else f"Network {controller.network_number}",
            controller.mac_address and f"MAC {controller.mac_address}",
        ]
    )
    return [
        Fact("Device instance", str(controller.device_instance)),
        Fact("Model", controller.model or MISSING_VALUE),
        Fact("Equipment", controller.equipment_type or MISSING_VALUE),
        Fact("Location", describe_location(controller) or MISSING_VALUE),
        Fact("Address", address or MISSING_VALUE),
    ]
