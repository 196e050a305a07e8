import re
import unicodedata
from functools import lru_cache

from reportlab.pdfbase.pdfmetrics import getFont, stringWidth
from reportlab.pdfbase.ttfonts import TTFont

from reports.pdf.styles import TextStyle

ELLIPSIS = "…"
AFTER_NAME_SEPARATOR = re.compile(r"(?<=[-_./])")
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f]")


def measure_text(text: str, style: TextStyle) -> float:
    return stringWidth(text, style.font_name, style.font_size)


def wrap_text(text: str, style: TextStyle, width: float) -> tuple[str, ...]:
    """Break `text` at line breaks, at spaces, and inside any word that is wider than `width`."""
    return _wrap_text(text, style.font_name, style.font_size, width)


def truncate_text(text: str, style: TextStyle, width: float, *, max_line_count: int = 1) -> tuple[str, ...]:
    """Wrap `text` into at most `max_line_count` lines, ending with an ellipsis if it is longer."""
    lines = wrap_text(text, style, width - measure_text(ELLIPSIS, style))
    if len(lines) <= max_line_count:
        return lines
    return (*lines[: max_line_count - 1], lines[max_line_count - 1] + ELLIPSIS)


# Most cells repeat: statuses, units, names and times.
@lru_cache(maxsize=8192)
def _wrap_text(text: str, font_name: str, font_size: float, width: float) -> tuple[str, ...]:
    style = TextStyle(font_name, font_size)
    lines: list[str] = []
    # NFC: ReportLab does not position combining accents.
    for raw_paragraph in unicodedata.normalize("NFC", text).splitlines():
        paragraph = _replace_missing_glyphs(CONTROL_CHARACTERS.sub(" ", raw_paragraph), font_name)
        fits_one_line = measure_text(paragraph, style) <= width
        lines += [paragraph] if fits_one_line else _wrap_paragraph(paragraph, style, width)
    return tuple(lines)


def _replace_missing_glyphs(text: str, font_name: str) -> str:
    """ReportLab would print nothing for a character that the font lacks."""
    font = getFont(font_name)
    assert isinstance(font, TTFont)
    glyph_ids = font.face.charToGlyph
    return "".join(character if ord(character) in glyph_ids else "?" for character in text)


def _wrap_paragraph(paragraph: str, style: TextStyle, width: float) -> list[str]:
    lines = [""]
    for word in paragraph.split():
        separator = " "
        for segment in _split_word(word, style, width):
            extended_line = f"{lines[-1]}{separator}{segment}".lstrip()
            if measure_text(extended_line, style) <= width:
                lines[-1] = extended_line
            else:
                lines.append(segment)
            separator = ""
    return lines


def _split_word(word: str, style: TextStyle, width: float) -> list[str]:
    """Return the segments between which a line may break: the word, its parts, or else its characters."""
    if measure_text(word, style) <= width:
        return [word]
    return [
        segment
        for part in AFTER_NAME_SEPARATOR.split(word)
        for segment in ([part] if measure_text(part, style) <= width else part)
    ]
