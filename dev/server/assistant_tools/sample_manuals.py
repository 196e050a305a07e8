"""Manuals of invented products, written for the demo project and the browser tests."""

from dataclasses import dataclass
from io import BytesIO

from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import letter
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, PageBreak, Paragraph, SimpleDocTemplate, Table

from reports.pdf.styles import REGULAR_FONT, SEMIBOLD_FONT

# A block is a paragraph, a heading that starts with "# ", or a table whose first row is its header.
Block = str | list[tuple[str, ...]]

MARGIN = 64
BRAND_COLOR = HexColor("#0F4C5C")
BODY_STYLE = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=11, leading=16, spaceAfter=8)
HEADING_STYLE = ParagraphStyle(
    "heading",
    fontName=SEMIBOLD_FONT,
    fontSize=16,
    leading=22,
    spaceBefore=18,
    spaceAfter=10,
    textColor=BRAND_COLOR,
)
TITLE_STYLE = ParagraphStyle("title", parent=HEADING_STYLE, fontSize=30, leading=38, spaceAfter=24)


@dataclass(frozen=True)
class Manual:
    title: str
    pages: list[list[Block]]


def render_manual(manual: Manual) -> bytes:
    def draw_footer(canvas: Canvas, _template: object) -> None:
        canvas.setFont(REGULAR_FONT, 8)
        canvas.drawString(MARGIN, 36, manual.title)
        canvas.drawRightString(letter[0] - MARGIN, 36, str(canvas.getPageNumber()))

    flowables: list[Flowable] = [Paragraph(manual.title, TITLE_STYLE)]
    for blocks in manual.pages:
        flowables += [*map(_build_flowable, blocks), PageBreak()]
    output = BytesIO()
    template = SimpleDocTemplate(
        output, pagesize=letter, leftMargin=MARGIN, rightMargin=MARGIN, title=manual.title
    )
    template.build(flowables, onFirstPage=draw_footer, onLaterPages=draw_footer)
    return output.getvalue()


def _build_flowable(block: Block) -> Flowable:
    if isinstance(block, str):
        return Paragraph(block.removeprefix("# "), HEADING_STYLE if block.startswith("# ") else BODY_STYLE)
    return Table(
        [[Paragraph(cell, BODY_STYLE) for cell in row] for row in block],
        style=[
            ("GRID", (0, 0), (-1, -1), 0.5, HexColor("#B8C4C8")),
            ("BACKGROUND", (0, 0), (-1, 0), HexColor("#E6F0F2")),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ],
        spaceAfter=10,
    )


CONTROLLER_MANUAL = Manual(
    "Halden NX-400 Installation Guide",
    [
        [
            "The NX-400 is a programmable BACnet controller for air handlers and rooftop units.",
            "# Safety",
            "Isolate the equipment before you open the enclosure. Follow local electrical codes.",
            "# In the box",
            "One controller, four removable terminal blocks and two device labels.",
        ],
        [
            "# Mounting",
            "Clip the controller to a 35 mm DIN rail inside an enclosure. Leave 50 mm of clearance above and "
            "below it for ventilation.",
            "# Wiring",
            "The terminals accept 14 to 22 AWG copper wire. Tighten each screw to 0.5 Nm.",
            "Keep the same polarity on every device that shares a transformer.",
            "Route sensor cables at least 300 mm from motor and VFD cables.",
        ],
        [
            "# Specifications",
            [
                ("Item", "Value"),
                ("Supply voltage", "24 VAC ±20%, 50/60 Hz, Class 2"),
                ("Power consumption", "12 VA, plus output loads"),
                ("Universal inputs", "8: 10 kΩ thermistor, 0–10 V, 4–20 mA or dry contact"),
                ("Analog outputs", "4: 0–10 V, 10 mA each"),
                ("Relay outputs", "6: rated 2 A at 30 VAC"),
                ("Operating temperature", "-20 to 60 °C"),
                ("Dimensions", "162 × 110 × 58 mm"),
                ("Weight", "0.42 kg"),
            ],
        ],
        [
            "# MS/TP network",
            "Daisy-chain the trunk with shielded twisted pair, up to 1200 m long.",
            "Ground the shield at one end only.",
            "The default baud rate is 38400. Set the MAC address, 1 to 127, with DIP switches 1 to 7.",
            "Turn on the EOL switch on the first and last device of the trunk only.",
            "# Factory reset",
            "Hold the service button for 10 seconds, until the status LED flashes amber.",
        ],
        [
            "# Troubleshooting",
            [
                ("Symptom", "Remedy"),
                ("Status LED is off", "Check the transformer and replace the 2 A fuse."),
                ("Status LED flashes red", "Two devices have one MAC address. Change one of them."),
                ("No communication", "Check the trunk's polarity, the baud rate and the EOL switches."),
                ("Input shows -40 °C", "The thermistor circuit is open. Check the cable."),
            ],
        ],
    ],
)

TERMINAL_DATASHEET = Manual(
    "Halden VX-120 VAV Controller Datasheet",
    [
        [
            "The VX-120 combines a BACnet controller, a damper actuator and an airflow sensor.",
            "# Technical data",
            [
                ("Item", "Value"),
                ("Power supply", "18 to 30 VAC"),
                ("Airflow sensor range", "0 to 2 in. w.c."),
                ("Default baud rate", "76800"),
            ],
        ],
        [
            "# Airflow tubing",
            "Connect the red tube to the HIGH port and the green tube to the LOW port.",
            "If the airflow reads zero with the damper open, the tubes are swapped or kinked.",
        ],
    ],
)

ACTUATOR_DATASHEET = Manual(
    "Halden DA-10 Damper Actuator Datasheet",
    [
        [
            "The DA-10 is a modulating spring-return actuator for dampers of up to 2 m².",
            "# Technical data",
            [
                ("Item", "Value"),
                ("Torque", "10 Nm"),
                ("Control signal", "2–10 VDC"),
                ("Running time", "90 seconds; spring return 20 seconds"),
                ("Angle of rotation", "95°"),
            ],
        ],
        [
            "# Installation",
            "Close the damper by hand, then clamp the actuator to the shaft with 5° of preload.",
            "If the damper moves the wrong way, reverse the direction switch on the cover.",
        ],
    ],
)

CONTROLS_SPECIFICATION = Manual(
    "Controls Specification, Section 23 09 00",
    [
        [
            "# Point-to-point checkout",
            "Verify every input against a calibrated instrument. Temperatures shall agree within 1 °F.",
            "Drive every modulating output to 0%, 50% and 100%, and watch the device move.",
        ],
        [
            "# Air handler sequence",
            "The supply air temperature setpoint is 55 °F, reset up to 65 °F as the cooling demand falls.",
            "The duct static pressure setpoint is 1.5 in. w.c.",
            "The freezestat trips at 38 °F, stops the fans and closes the outside air damper.",
        ],
    ],
)

SAMPLE_MANUALS = [CONTROLLER_MANUAL, TERMINAL_DATASHEET, ACTUATOR_DATASHEET, CONTROLS_SPECIFICATION]
