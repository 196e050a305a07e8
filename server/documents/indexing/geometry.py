"""Positioned page content. Coordinates are in points, and vertical ones grow down the page."""

from dataclasses import dataclass
from typing import NamedTuple

BULLET = "•"


class Bounds(NamedTuple):
    left: float
    top: float
    right: float
    bottom: float


@dataclass
class TextBox:
    text: str
    left: float
    right: float
    top: float
    bottom: float
    line_height: float
    is_bold: bool

    def extend(self, other: "TextBox", *, separator: str) -> None:
        self.text += separator + other.text
        self.left = min(self.left, other.left)
        self.right = max(self.right, other.right)
        self.top = min(self.top, other.top)
        self.bottom = max(self.bottom, other.bottom)
        self.is_bold = self.is_bold and other.is_bold

    def get_vertical_overlap(self, other: "TextBox") -> float:
        """Return the shared height as a fraction of the smaller line height."""
        overlap = min(self.bottom, other.bottom) - max(self.top, other.top)
        return overlap / min(self.line_height, other.line_height)


@dataclass
class PageContent:
    # Parts of text lines, in content stream order.
    fragments: list[TextBox]
    # Lines and rectangles, which may be table borders.
    shapes: list[Bounds]
