"""Chooses the lines of a passage that are shown as the answer."""

from assistant.engine.ranking import RankedPassage
from documents.indexing.layout import CELL_SEPARATOR
from documents.indexing.passages import MAX_LINE_LENGTH, find_table_header
from documents.models import Passage

MAX_QUOTATION_LENGTH = MAX_LINE_LENGTH
# Other rows of a table are quoted if they score within this margin of the best row.
ROW_SCORE_MARGIN = 0.1
# Text is quoted from this many lines before the best line to this many after it.
LINES_BEFORE = 1
LINES_AFTER = 3
LIST_LINES_AFTER = 10
# Lines that the app parses in src/features/assistant/domain/quotation.ts.
OMISSION = "…"
HEADER_RULE = "———"


def build_quotation(ranked: RankedPassage) -> str:
    """Return the heading, the best line and its context, in the page's order."""
    passage = ranked.passage
    best_index = ranked.line_scores.index(ranked.score)
    quoted_indexes = {best_index}
    for index in _list_context_indexes(ranked, best_index):
        if len(_join_lines(passage, quoted_indexes | {index})) <= MAX_QUOTATION_LENGTH:
            quoted_indexes.add(index)
    quotation = _join_lines(passage, quoted_indexes)
    titled_quotation = "\n".join([*passage.headings[-1:], quotation])
    return titled_quotation if len(titled_quotation) <= MAX_QUOTATION_LENGTH else quotation


def _list_context_indexes(ranked: RankedPassage, best_index: int) -> list[int]:
    """Return the lines that may accompany the best line, most useful first."""
    lines, scores = ranked.passage.lines, ranked.line_scores
    by_score = sorted(range(len(lines)), key=lambda index: -scores[index])
    close_indexes = [index for index in by_score if scores[index] >= ranked.score - ROW_SCORE_MARGIN]
    if (header_index := ranked.passage.get_header_index(best_index)) is not None:
        return [header_index, *close_indexes]
    if header := find_table_header(lines, best_index):
        return [lines.index(header), *close_indexes]
    following_count = LIST_LINES_AFTER if lines[best_index].endswith(":") else LINES_AFTER
    following = range(best_index + 1, min(len(lines), best_index + 1 + following_count))
    preceding = range(max(0, best_index - LINES_BEFORE), best_index)
    return [*following[:1], *close_indexes, *preceding, *following[1:]]


def _join_lines(passage: Passage, indexes: set[int]) -> str:
    """OMISSION marks each gap between quoted lines, and HEADER_RULE follows a header."""
    quoted_lines: list[str] = []
    for index in sorted(indexes):
        if quoted_lines and index - 1 not in indexes:
            quoted_lines.append(OMISSION)
        quoted_lines.append(passage.lines[index])
        if _is_header_of_later_rows(passage, index, quoted_indexes=indexes):
            quoted_lines.append(HEADER_RULE)
    return "\n".join(quoted_lines)


def _is_header_of_later_rows(passage: Passage, line_index: int, *, quoted_indexes: set[int]) -> bool:
    """The app labels every row after HEADER_RULE, so all of them must have this header."""
    header_indexes = {
        passage.get_header_index(index)
        for index in quoted_indexes
        if index > line_index and CELL_SEPARATOR in passage.lines[index]
    }
    return header_indexes == {line_index}
