from typing import NamedTuple

from django.conf import settings
from reportlab.lib.colors import Color, HexColor
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

# The app's light palette.
FOREGROUND_COLOR = HexColor("#0F172A")
MUTED_FOREGROUND_COLOR = HexColor("#56657B")
MUTED_COLOR = HexColor("#F1F5F9")
BORDER_COLOR = HexColor("#E2E8F0")
PRIMARY_COLOR = HexColor("#2563EB")
SUCCESS_COLOR = HexColor("#15803D")
WARNING_COLOR = HexColor("#A84C07")
DESTRUCTIVE_COLOR = HexColor("#C81E1E")


def _register_font(font_name: str) -> str:
    """ReportLab's standard fonts lack "₂" and most accented letters, so reports embed their own."""
    pdfmetrics.registerFont(TTFont(font_name, settings.FONT_DIRECTORY / f"{font_name}.ttf"))
    return font_name


REGULAR_FONT = _register_font("Inter-Regular")
SEMIBOLD_FONT = _register_font("Inter-SemiBold")
MONOSPACE_FONT = _register_font("JetBrainsMono-Medium")


class TextStyle(NamedTuple):
    font_name: str
    font_size: float
    color: Color = FOREGROUND_COLOR

    @property
    def line_height(self) -> float:
        return self.font_size * 1.3


TITLE = TextStyle(SEMIBOLD_FONT, 24)
SUBTITLE = TextStyle(REGULAR_FONT, 13, MUTED_FOREGROUND_COLOR)
BRAND = TextStyle(SEMIBOLD_FONT, 9, PRIMARY_COLOR)
FIGURE = TextStyle(SEMIBOLD_FONT, 20)
HEADING = TextStyle(SEMIBOLD_FONT, 12)
FACT = TextStyle(REGULAR_FONT, 9)
CAPTION = TextStyle(SEMIBOLD_FONT, 7, MUTED_FOREGROUND_COLOR)

# Table cells. They share one font size, so that their lines align.
BODY = TextStyle(REGULAR_FONT, 8)
MUTED = TextStyle(REGULAR_FONT, 8, MUTED_FOREGROUND_COLOR)
STRONG = TextStyle(SEMIBOLD_FONT, 8)
IDENTIFIER = TextStyle(MONOSPACE_FONT, 8)
SUCCESS = TextStyle(SEMIBOLD_FONT, 8, SUCCESS_COLOR)
WARNING = TextStyle(SEMIBOLD_FONT, 8, WARNING_COLOR)
DESTRUCTIVE = TextStyle(SEMIBOLD_FONT, 8, DESTRUCTIVE_COLOR)
