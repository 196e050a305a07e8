"""The page of a report, in points."""

from reportlab.lib.pagesizes import LETTER, landscape

PAGE_WIDTH, PAGE_HEIGHT = landscape(LETTER)
SIDE_MARGIN = 36
TOP_MARGIN = 54
BOTTOM_MARGIN = 46
CONTENT_WIDTH = PAGE_WIDTH - 2 * SIDE_MARGIN
CONTENT_HEIGHT = PAGE_HEIGHT - TOP_MARGIN - BOTTOM_MARGIN
