"""Reads positioned text from a PDF. PDFium is not thread-safe: call this from a prefork worker only."""

import ctypes
import re
import unicodedata
from collections.abc import Iterator
from contextlib import closing
from itertools import islice

import pypdfium2
import pypdfium2.raw as pdfium

from documents.indexing.geometry import BULLET, Bounds, PageContent, TextBox
from documents.models import MAX_PAGE_COUNT, IndexFailure

MAX_PAGE_CHARACTER_COUNT = 50_000
MAX_PAGE_OBJECT_COUNT = 10_000
RECTANGLE_SEGMENT_COUNT = 5
# A horizontal gap wider than this many line heights separates two table cells.
CELL_GAP_RATIO = 0.9
LIST_MARKER_GAP_RATIO = 3
_LIST_MARKER_PATTERN = re.compile(rf"{BULLET}|(\d{{1,2}}\.)+|\(?\w\)")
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


def extract_pages(content: bytes) -> list[PageContent]:
    """Raise UnindexablePdfError if `content` cannot be opened, is too long or has no text."""
    try:
        with closing(pypdfium2.PdfDocument(content)) as pdf:
            if len(pdf) > MAX_PAGE_COUNT:
                raise UnindexablePdfError(IndexFailure.TOO_MANY_PAGES, page_count=len(pdf))
            pages = [_extract_page(pdf, page_index) for page_index in range(len(pdf))]
    except pypdfium2.PdfiumError as error:
        is_encrypted = error.err_code in (pdfium.FPDF_ERR_PASSWORD, pdfium.FPDF_ERR_SECURITY)
        raise UnindexablePdfError(IndexFailure.ENCRYPTED if is_encrypted else IndexFailure.CORRUPT) from error
    if not any(page.fragments for page in pages):
        raise UnindexablePdfError(IndexFailure.NO_TEXT, page_count=len(pages))
    return pages


def _extract_page(pdf: pypdfium2.PdfDocument, page_index: int) -> PageContent:
    with closing(pdf[page_index]) as page, closing(page.get_textpage()) as text_page:
        words = _read_words(text_page, rotation=page.get_rotation())
        return PageContent(fragments=_join_words(words), shapes=_read_shapes(page))


def _read_shapes(page: pypdfium2.PdfPage) -> list[Bounds]:
    # max_depth=1: the bounds of objects inside forms are not in page coordinates.
    return [
        _rotate_bounds(page_object.get_bounds(), rotation=page.get_rotation())
        for page_object in islice(page.get_objects(max_depth=1), MAX_PAGE_OBJECT_COUNT)
        if page_object.type == pdfium.FPDF_PAGEOBJ_PATH
        and pdfium.FPDFPath_CountSegments(page_object.raw) <= RECTANGLE_SEGMENT_COUNT
    ]


def _join_words(words: Iterator[TextBox]) -> list[TextBox]:
    fragments: list[TextBox] = []
    for word in words:
        if fragments and _is_same_fragment(fragments[-1], word):
            if fragments[-1].text == BULLET:
                fragments[-1].line_height = word.line_height
            fragments[-1].extend(word, separator=" ")
        else:
            fragments.append(word)
    return fragments


def _is_same_fragment(fragment: TextBox, word: TextBox) -> bool:
    gap_ratio = (word.left - fragment.right) / word.line_height
    max_gap_ratio = LIST_MARKER_GAP_RATIO if _LIST_MARKER_PATTERN.fullmatch(fragment.text) else CELL_GAP_RATIO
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
        first = _rotate_bounds(text_page.get_charbox(match.start(), loose=True), rotation=rotation)
        last = _rotate_bounds(text_page.get_charbox(match.end() - 1, loose=True), rotation=rotation)
        yield TextBox(
            text=text,
            left=min(first.left, last.left),
            right=max(first.right, last.right),
            top=first.top,
            bottom=first.bottom,
            line_height=max(first.bottom - first.top, 1),
            is_bold=_is_bold(text_page, match.start()),
        )


def _rotate_bounds(pdf_bounds: tuple[float, float, float, float], *, rotation: int) -> Bounds:
    """Convert PDF coordinates to those of the page as it is displayed."""
    left, bottom, right, top = pdf_bounds
    return {
        0: Bounds(left, -top, right, -bottom),
        90: Bounds(bottom, left, top, right),
        180: Bounds(-right, bottom, -left, top),
        270: Bounds(-top, -right, -bottom, -left),
    }[rotation]


def _is_bold(text_page: pypdfium2.PdfTextPage, index: int) -> bool:
    font_name = ctypes.create_string_buffer(_FONT_NAME_BYTES)
    pdfium.FPDFText_GetFontInfo(text_page.raw, index, font_name, _FONT_NAME_BYTES, None)
    return _BOLD_FONT_PATTERN.search(font_name.value) is not None


def _clean_word(word: str) -> str:
    # Symbol fonts draw list bullets with private-use code points.
    if len(word) == 1 and (word in "●⚫▪■◦·‣" or unicodedata.category(word) == "Co"):
        return BULLET
    return "".join(filter(str.isprintable, word.replace(_LINE_END_HYPHEN, "-")))
