"""Reads positioned text from a PDF. PDFium is not thread-safe: call this from a prefork worker only."""

import ctypes
import re
import unicodedata
from collections.abc import Iterator
from contextlib import closing
from dataclasses import dataclass

import pypdfium2
import pypdfium2.raw as pdfium

from documents.models import MAX_PAGE_COUNT, IndexFailure

MAX_PAGE_CHARACTER_COUNT = 50_000
# A horizontal gap wider than this many line heights separates two table cells.
CELL_GAP_RATIO = 0.9
BULLET = "•"
# PDFium reports a hyphen at the end of a line as U+0002, with no line break after it.
_LINE_END_HYPHEN = "\x02"
_WORD_PATTERN = re.compile(r"[^\s\x02]+\x02?")
_BOLD_FONT_PATTERN = re.compile(rb"bold|black|heavy|demi", re.IGNORECASE)
_FONT_NAME_BYTES = 128


class UnindexablePdfError(Exception):
    def __init__(self, failure: IndexFailure, *, page_count: int = 0) -> None:
        super().__init__(f"PDF cannot be indexed: failure={failure}, page_count={page_count}")
        self.failure = failure
        self.page_count = page_count


@dataclass
class TextBox:
    """Text and its bounds in points. Vertical coordinates grow down the page."""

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


def extract_pages(content: bytes) -> list[list[TextBox]]:
    """Return each page's line fragments in content stream order. Raise UnindexablePdfError."""
    try:
        with closing(pypdfium2.PdfDocument(content)) as pdf:
            if len(pdf) > MAX_PAGE_COUNT:
                raise UnindexablePdfError(IndexFailure.TOO_MANY_PAGES, page_count=len(pdf))
            pages = [_extract_fragments(pdf, page_index) for page_index in range(len(pdf))]
    except pypdfium2.PdfiumError as error:
        is_encrypted = error.err_code in (pdfium.FPDF_ERR_PASSWORD, pdfium.FPDF_ERR_SECURITY)
        raise UnindexablePdfError(IndexFailure.ENCRYPTED if is_encrypted else IndexFailure.CORRUPT) from error
    if not any(character.isalpha() for page in pages for fragment in page for character in fragment.text):
        raise UnindexablePdfError(IndexFailure.NO_TEXT, page_count=len(pages))
    return pages


def _extract_fragments(pdf: pypdfium2.PdfDocument, page_index: int) -> list[TextBox]:
    fragments: list[TextBox] = []
    with closing(pdf[page_index]) as page, closing(page.get_textpage()) as text_page:
        for word in _read_words(text_page, rotation=page.get_rotation()):
            if fragments and _is_same_fragment(fragments[-1], word):
                if fragments[-1].text == BULLET:
                    fragments[-1].line_height = word.line_height
                fragments[-1].extend(word, separator=" ")
            else:
                fragments.append(word)
    return fragments


def _is_same_fragment(fragment: TextBox, word: TextBox) -> bool:
    gap_ratio = (word.left - fragment.right) / word.line_height
    max_gap_ratio = 3 if fragment.text == BULLET else CELL_GAP_RATIO
    return fragment.get_vertical_overlap(word) > 0.5 and -1 < gap_ratio < max_gap_ratio


def _read_words(text_page: pypdfium2.PdfTextPage, *, rotation: int) -> Iterator[TextBox]:
    character_count = min(text_page.count_chars(), MAX_PAGE_CHARACTER_COUNT)
    # One call per character keeps string indexes equal to PDFium's character indexes.
    code_points = (pdfium.FPDFText_GetUnicode(text_page.raw, index) for index in range(character_count))
    page_text = "".join(chr(code_point) if code_point <= 0xFFFF else " " for code_point in code_points)
    for match in _WORD_PATTERN.finditer(page_text):
        text = _clean_word(match.group())
        if not text:
            continue
        first_left, top, first_right, bottom = _get_bounds(text_page, match.start(), rotation=rotation)
        last_left, _, last_right, _ = _get_bounds(text_page, match.end() - 1, rotation=rotation)
        yield TextBox(
            text=text,
            left=min(first_left, last_left),
            right=max(first_right, last_right),
            top=top,
            bottom=bottom,
            line_height=max(bottom - top, 1),
            is_bold=_is_bold(text_page, match.start()),
        )


def _get_bounds(
    text_page: pypdfium2.PdfTextPage, index: int, *, rotation: int
) -> tuple[float, float, float, float]:
    """Return (left, top, right, bottom) of a character as the page is displayed."""
    left, bottom, right, top = text_page.get_charbox(index, loose=True)
    return {
        0: (left, -top, right, -bottom),
        90: (bottom, left, top, right),
        180: (-right, bottom, -left, top),
        270: (-top, -right, -bottom, -left),
    }[rotation]


def _is_bold(text_page: pypdfium2.PdfTextPage, index: int) -> bool:
    font_name = ctypes.create_string_buffer(_FONT_NAME_BYTES)
    pdfium.FPDFText_GetFontInfo(text_page.raw, index, font_name, _FONT_NAME_BYTES, None)
    return _BOLD_FONT_PATTERN.search(font_name.value) is not None


def _clean_word(word: str) -> str:
    # Symbol fonts draw list bullets with private-use code points.
    if len(word) == 1 and (word in "●▪■◦·‣" or unicodedata.category(word) == "Co"):
        return BULLET
    return "".join(filter(str.isprintable, word.replace(_LINE_END_HYPHEN, "-")))
