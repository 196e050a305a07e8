from commands.selectors import list_held_commands
from reports.content.formatting import build_cell, format_count
from reports.content.snapshot import Snapshot
from reports.pdf import styles
from reports.pdf.document import Cell, Column, Row, Section, Table
from reports.selectors import get_report_scope

COMMAND_COLUMNS = [
    Column("Object", 64),
    Column("Point", 162),
    Column("Controller", 130),
    Column("Value", 100),
    Column("Priority", 50),
    Column("Commanded by", 120),
    Column("Time", 94),
]


def build_held_command_section(snapshot: Snapshot) -> Section:
    commands = list_held_commands(project=snapshot.report.project).filter(get_report_scope(snapshot.report))
    rows = [
        Row(
            [
                Cell(f"{command.object_type}:{command.object_instance}", styles.IDENTIFIER),
                Cell(command.point_name, styles.STRONG),
                Cell(command.controller.name),
                Cell(command.value_text, styles.WARNING),
                build_cell(str(command.priority) if command.priority else None),
                Cell(command.recorded_by.display_name),
                Cell(snapshot.format_time(command.recorded_at)),
            ]
        )
        for command in commands
    ]
    summary = f"{format_count(len(rows), 'test value')} not released" if rows else "None"
    return Section("Values still commanded", summary, [Table(COMMAND_COLUMNS, rows)])
