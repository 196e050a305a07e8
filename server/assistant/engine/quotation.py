"""Chooses the lines of a passage that are shown as the answer."""

from assistant.engine.ranking import RankedPassage
from documents.indexing.passages import MAX_LINE_LENGTH, find_table_header

MAX_QUOTATION_LENGTH = MAX_LINE_LENGTH
# Other rows of a table are quoted if they score within this margin of the best row.
ROW_SCORE_MARGIN = 0.1
# Text is quoted from this many lines before the best line to this many after it.
LINES_BEFORE = 1
LINES_AFTER = 3
LIST_LINES_AFTER = 10


def build_quotation(ranked: RankedPassage) -> str:
    """Return the heading, the best line and its context, in the page's order."""
    lines = ranked.passage.lines
    best_index = ranked.line_scores.index(ranked.score)
    quoted_indexes = {best_index}
    for index in _list_context_indexes(ranked, best_index):
        if len(_join_lines(lines, quoted_indexes | {index})) <= MAX_QUOTATION_LENGTH:
            quoted_indexes.add(index)
    quotation = _join_lines(lines, quoted_indexes)
    titled_quotation = "\n".join([*ranked.passage.headings[-1:], quotation])
    return titled_quotation if len(titled_quotation) <= MAX_QUOTATION_LENGTH else quotation


def _list_context_indexes(ranked: RankedPassage, best_index: int) -> list[int]:
    """Return the lines that may accompany the best line, most useful first."""
    lines, scores = ranked.passage.lines, ranked.line_scores
    by_score = sorted(range(len(lines)), key=lambda index: -scores[index])
    close_indexes = [index for index in by_score if scores[index] >= ranked.score - ROW_SCORE_MARGIN]
    if header := find_table_header(lines, best_index):
        return [lines.index(header), *close_indexes]
    following_count = LIST_LINES_AFTER if lines[best_index].endswith(":") else LINES_AFTER
    following = range(best_index + 1, min(len(lines), best_index + 1 + following_count))
    preceding = range(max(0, best_index - LINES_BEFORE), best_index)
    return [*following[:1], *close_indexes, *preceding, *following[1:]]


def _join_lines(lines: list[str], indexes: set[int]) -> str:
    """An ellipsis marks each omission between quoted lines."""
    first_index = min(indexes)
    return "\n".join(
        lines[index] if index == first_index or index - 1 in indexes else f"…\n{lines[index]}"
        for index in sorted(indexes)
    )
