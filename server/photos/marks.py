"""Arrows and circles on a photo. `contract/photo-marks.json` holds the cases shared with the app."""

import math
from collections.abc import Sequence
from typing import TypedDict

from PIL import Image, ImageDraw

MARK_SHAPES = ["arrow", "circle"]
MARK_COLORS = {"red": "#EF4444", "yellow": "#FACC15", "blue": "#38BDF8"}
MAX_MARK_COUNT = 50

# Lengths are fractions of the image's long edge.
STROKE_WIDTH = 0.008
ARROWHEAD_LENGTH = 0.04
ARROWHEAD_ANGLE = math.pi / 6

Position = tuple[float, float]


class Mark(TypedDict):
    """A drag from (x1, y1) to (x2, y2), in fractions of the upright image's width and height."""

    shape: str
    color: str
    x1: float
    y1: float
    x2: float
    y2: float


def get_mark_polyline(mark: Mark, *, width: int, height: int) -> list[Position]:
    """Return the vertices of `mark` in pixels. A circle is the ellipse inside the drag's bounding box."""
    x1, y1, x2, y2 = mark["x1"] * width, mark["y1"] * height, mark["x2"] * width, mark["y2"] * height
    if mark["shape"] == "circle":
        angles = [math.radians(degrees) for degrees in range(0, 361, 5)]
        return [
            (
                (x1 + x2 + abs(x2 - x1) * math.cos(angle)) / 2,
                (y1 + y2 + abs(y2 - y1) * math.sin(angle)) / 2,
            )
            for angle in angles
        ]
    direction = math.atan2(y2 - y1, x2 - x1)
    head_length = ARROWHEAD_LENGTH * max(width, height)
    first_barb, second_barb = [
        (x2 - head_length * math.cos(angle), y2 - head_length * math.sin(angle))
        for angle in (direction - ARROWHEAD_ANGLE, direction + ARROWHEAD_ANGLE)
    ]
    return [(x1, y1), (x2, y2), first_barb, (x2, y2), second_barb]


def draw_marks(image: Image.Image, marks: Sequence[Mark]) -> None:
    draw = ImageDraw.Draw(image)
    stroke_width = max(2, round(STROKE_WIDTH * max(image.size)))
    for mark in marks:
        color = MARK_COLORS[mark["color"]]
        polyline = get_mark_polyline(mark, width=image.width, height=image.height)
        draw.line(polyline, fill=color, width=stroke_width)
        for vertex in polyline:  # Round caps and joins.
            draw.circle(vertex, radius=(stroke_width - 1) / 2, fill=color)
