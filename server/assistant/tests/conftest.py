import pytest

from accounts.tests.factories import create_api_client
from documents.tests.factories import build_pdf, create_indexed_document

CONTROLLER_MANUAL = build_pdf(
    ["# FC-200B Field Controller", "Installation guide."],
    [
        "# Specifications",
        ("Supply voltage", "24 VAC"),
        ("Operating temperature", "-20 to 60 °C"),
        ("Weight", "0.6 kg"),
    ],
    [
        "# Network",
        "The default baud rate is 38400.",
        "Fit a 120 ohm terminator at each end of the trunk.",
        "# Registers",
        ("Register", "Description"),
        ("40001", "Damper position"),
        ("40002", "Fan speed"),
    ],
)
THERMOSTAT_MANUAL = build_pdf(
    ["# TS-10 Room Thermostat", "Datasheet."],
    [
        "# Mounting",
        "Mount the thermostat 1.5 m above the floor.",
        "# Power",
        "The supply voltage is 230 VAC.",
    ],
    ["# Legal", "The maker gives no warranty of fitness.", "Recalibrate the sensor with parameter P07."],
)


@pytest.fixture
def controller_manual(project, lead):
    return create_indexed_document(project, lead, title="FC-200B manual", content=CONTROLLER_MANUAL)


@pytest.fixture
def thermostat_manual(project, lead):
    return create_indexed_document(project, lead, title="TS-10 datasheet", content=THERMOSTAT_MANUAL)


@pytest.fixture
def post_question(project, technician):
    def post(question, *, user=technician, **fields):
        body = {"projectId": project.id, "question": question, **fields}
        return create_api_client(user).post("/api/assistant", body, format="json")

    return post


@pytest.fixture
def ask_question(post_question, controller_manual, thermostat_manual):
    return lambda question, **fields: post_question(question, **fields).json()
