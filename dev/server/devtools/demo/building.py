"""Controllers and points: on each floor, AHU-N (device N001) and its boxes VAV-N-M (device N1MM)."""

from uuid import uuid5

from checkout.models import Controller, Point
from devtools.demo.team import Team
from projects.changes import open_system_change
from projects.models import Project

THERMISTOR = "10k type II thermistor"
# name, description, object type, instance, units, expected value, terminal, signal type
AIR_HANDLER_POINTS = [
    ("OA-T", "Outside air temp", "AI", 1, "°F", "48", "UI-1", THERMISTOR),
    ("MA-T", "Mixed air temp", "AI", 2, "°F", "58", "UI-2", THERMISTOR),
    ("RA-H", "Return air humidity", "AI", 3, "%RH", "42", "UI-3", "4-20 mA"),
    ("SA-T", "Supply air temp", "AI", 4, "°F", "55", "UI-4", THERMISTOR),
    ("SA-SP", "Duct static pressure", "AI", 5, "in. w.c.", "1.2", "UI-5", "0-10 V"),
    ("RA-CO2", "Return air CO₂", "AI", 6, "ppm", "620", "UI-6", "0-10 V"),
    ("CHW-V", "Chilled water valve", "AO", 1, "%", None, "AO-1", "2-10 V"),
    ("HW-V", "Hot water valve", "AO", 2, "%", None, "AO-2", "2-10 V"),
    ("SF-STS", "Supply fan status", "BI", 1, None, "On", "DI-1", "Current switch"),
    ("FRZ-ALM", "Freezestat", "BI", 2, None, "Off", "DI-2", "Dry contact"),
    ("SF-CMD", "Supply fan start", "BO", 1, None, None, "DO-1", "Relay"),
    ("EF-CMD", "Exhaust fan start", "BO", 2, None, None, "DO-2", "Relay"),
    ("SA-T-SP", "Supply air setpoint", "AV", 1, "°F", "55", None, None),
    ("OCC-MODE", "Occupancy mode", "MSV", 1, None, "Occupied", None, None),
]
VAV_POINTS = [
    ("ZN-T", "Zone temp", "AI", 1, "°F", "72", "UI-1", THERMISTOR),
    ("DA-T", "Discharge air temp", "AI", 2, "°F", "56", "UI-2", THERMISTOR),
    ("SA-F", "Supply airflow", "AI", 3, "cfm", "450", "DP-1", "Flow cross"),
    ("DMP-POS", "Damper position", "AO", 1, "%", None, "AO-1", "2-10 V"),
    ("RH-V", "Reheat valve", "AO", 2, "%", None, "AO-2", "2-10 V"),
    ("OCC-S", "Occupancy sensor", "BI", 1, None, "On", "DI-1", "Dry contact"),
    ("ZN-SP", "Zone setpoint", "AV", 1, "°F", "72", None, None),
]
STATE_TEXTS = {"BI": ["Off", "On"], "BO": ["Off", "On"], "MSV": ["Occupied", "Standby", "Unoccupied"]}


def add_building(project: Project, team: Team, *, floor_count: int = 6, vav_count: int = 13) -> None:
    controllers = [
        _build_controller(project, floor=floor, index=index)
        for floor in range(1, floor_count + 1)
        for index in range(vav_count + 1)
    ]
    with open_system_change(project_id=project.id) as change:
        change.save_many(controllers)
        change.save_many([point for controller in controllers for point in _build_points(controller)])


def add_small_building(project: Project, team: Team) -> None:
    add_building(project, team, floor_count=1, vav_count=2)


def _build_controller(project: Project, *, floor: int, index: int) -> Controller:
    """Index 0 is the floor's air handler."""
    is_air_handler = index == 0
    name = f"AHU-{floor}" if is_air_handler else f"VAV-{floor}-{index}"
    device_instance = floor * 1000 + (1 if is_air_handler else 100 + index)
    return Controller(
        id=uuid5(project.id, f"controller:{device_instance}"),
        project=project,
        external_id=name,
        name=name,
        model="NX-400" if is_air_handler else "VX-120",
        equipment_type="Air handler" if is_air_handler else "VAV box",
        device_instance=device_instance,
        network_number=None if is_air_handler else 100 + floor,
        ip_address=f"192.0.2.{10 + floor}" if is_air_handler else None,
        mac_address=None if is_air_handler else str(index),
        floor=f"L{floor}",
        location=f"Level {floor} plant room" if is_air_handler else f"Room {floor}{index:02}",
        label_code=f"MT-{device_instance}",
    )


def _build_points(controller: Controller) -> list[Point]:
    rows = AIR_HANDLER_POINTS if controller.equipment_type == "Air handler" else VAV_POINTS
    return [
        Point(
            id=uuid5(controller.id, f"point:{object_type}:{instance}"),
            project_id=controller.project_id,
            controller=controller,
            external_id=f"{controller.name}.{name}",
            name=name,
            description=description,
            object_type=object_type,
            object_instance=instance,
            units=units,
            expected_value=expected_value,
            terminal=terminal,
            signal_type=signal_type,
            state_texts=STATE_TEXTS.get(object_type),
        )
        for name, description, object_type, instance, units, expected_value, terminal, signal_type in rows
    ]
