"""Finds headers, footers and page numbers: text that repeats in the margins of many pages."""

import re
from collections import Counter

from documents.indexing.geometry import PageContent, TextBox

MARGIN_LINE_COUNT = 4
MIN_PAGE_COUNT = 3
MIN_PAGE_FRACTION = 0.6


def remove_running_text(pages: list[PageContent]) -> list[str]:
    """Remove running text from `pages`, and return it."""
    margins = [_get_margin_fragments(page.fragments) for page in pages]
    page_counts = Counter(text for margin in margins for text in {_mask_numbers(box) for box in margin})
    min_page_count = max(MIN_PAGE_COUNT, len(pages) * MIN_PAGE_FRACTION)
    running_text: set[str] = set()
    for page, margin in zip(pages, margins, strict=True):
        repeated = [box for box in margin if page_counts[_mask_numbers(box)] >= min_page_count]
        page.fragments = [box for box in page.fragments if box not in repeated]
        running_text.update(box.text for box in repeated)
    return sorted(running_text)


def _mask_numbers(box: TextBox) -> str:
    return re.sub(r"\d+", "0", box.text)


def _get_margin_fragments(fragments: list[TextBox]) -> list[TextBox]:
    top = min((box.top for box in fragments), default=0)
    bottom = max((box.bottom for box in fragments), default=0)
    return [
        box
        for box in fragments
        if min(box.top - top, bottom - box.bottom) < MARGIN_LINE_COUNT * box.line_height
    ]
