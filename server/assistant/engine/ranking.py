"""Reranks candidate passages by their best line, and decides whether that line covers the question."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from assistant.engine.concepts import Concept
from assistant.engine.corpus import DocumentProfile
from assistant.engine.matching import LineMatch, match_line
from assistant.engine.query import Query
from assistant.engine.vocabulary import ConceptKind
from documents.indexing.layout import CELL_SEPARATOR
from documents.indexing.passages import find_table_header
from documents.models import Passage

# How much a concept counts for a line, by where it occurs. In the line itself it counts 1.
HEADING_CREDIT = 0.9
OUTER_HEADING_CREDIT = 0.7
TABLE_HEADER_CREDIT = 0.9
NEIGHBOUR_CREDIT = 0.75
PASSAGE_CREDIT = 0.55
PAGE_CREDIT = 0.35
COVER_CREDIT = 0.6
COVER_EQUIPMENT_CREDIT = 0.95
MISSING_VALUE_FACTOR = 0.4

# Added to a line's coverage to order the lines that cover the question equally.
ADJACENCY_BONUS = 0.14
DENSITY_BONUS = 0.08
HEADING_BONUS = 0.1
VALUE_BONUS = 0.13
NUMBER_BONUS = 0.08
# For a line that only labels others: a table header, or a heading with nothing below it.
LABEL_PENALTY = 0.12


@dataclass(frozen=True)
class RankedPassage:
    passage: Passage
    document_title: str
    # The relevance of each line, which decides what is quoted.
    line_scores: list[float]
    is_answer: bool

    @property
    def score(self) -> float:
        return max(self.line_scores)


@dataclass(frozen=True)
class _PassageMatch:
    passage: Passage
    headings: list[LineMatch]
    lines: list[LineMatch]


def rank_passages(query: Query, passages: list[Passage]) -> list[RankedPassage]:
    """Return `passages` from best to worst."""
    concepts = list(query.weights)
    matches = [
        _PassageMatch(
            passage,
            headings=[match_line(heading, concepts) for heading in passage.headings],
            lines=[match_line(line, concepts) for line in passage.lines],
        )
        for passage in passages
    ]
    page_lines: dict[tuple[UUID, int], list[LineMatch]] = defaultdict(list)
    for match in matches:
        page_lines[get_page_key(match.passage)] += [*match.headings, *match.lines]
    documents = {document.id: document for document in query.documents}
    ranked = [
        _rank_passage(
            query, match, documents[match.passage.document_id], page_lines[get_page_key(match.passage)]
        )
        for match in matches
    ]
    return sorted(ranked, key=lambda ranked_passage: -ranked_passage.score)


def get_page_key(passage: Passage) -> tuple[UUID, int]:
    return passage.document_id, passage.page_number


def _rank_passage(
    query: Query, match: _PassageMatch, document: DocumentProfile, page_lines: list[LineMatch]
) -> RankedPassage:
    context = _merge_strengths(
        (HEADING_CREDIT, match.headings[-1:]),
        (OUTER_HEADING_CREDIT, match.headings[:-1]),
        (PASSAGE_CREDIT, match.lines),
        (PAGE_CREDIT, page_lines),
    )
    for concept in filter(document.is_about, query.weights):
        credit = COVER_EQUIPMENT_CREDIT if concept.kind == ConceptKind.EQUIPMENT else COVER_CREDIT
        context[concept] = max(context[concept], credit)

    line_credits = [_get_line_credits(match, index, context) for index in range(len(match.lines))]
    for concept in query.weights:
        needs_value = concept.kind == ConceptKind.QUANTITY and not query.expects_procedure
        if needs_value and not _is_value_given(concept, match):
            for credits in line_credits:
                credits[concept] = credits.get(concept, 0) * MISSING_VALUE_FACTOR
    coverages = [_get_coverage(query, credits) for credits in line_credits]
    line_scores = [coverage + _get_bonus(query, match, index) for index, coverage in enumerate(coverages)]
    best_index = line_scores.index(max(line_scores))
    return RankedPassage(
        passage=match.passage,
        document_title=document.title,
        line_scores=line_scores,
        is_answer=_is_covered(query, line_credits[best_index]),
    )


def _merge_strengths(*sources: tuple[float, list[LineMatch]]) -> dict[Concept, float]:
    """Return each concept's greatest strength in the lines of `sources`, times the source's credit."""
    strengths: dict[Concept, float] = defaultdict(float)
    for credit, lines in sources:
        for line in lines:
            for concept, strength in line.strengths.items():
                strengths[concept] = max(strengths[concept], credit * strength)
    return strengths


def _get_header_matches(match: _PassageMatch, index: int) -> list[LineMatch]:
    """Return the header of the line's table, if it has one."""
    header = find_table_header(match.passage.lines, index)
    return [match.lines[match.passage.lines.index(header)]] if header else []


def _get_line_credits(
    match: _PassageMatch, index: int, context: dict[Concept, float]
) -> dict[Concept, float]:
    header = _get_header_matches(match, index)
    # The rows of a table with a header are independent of each other.
    neighbours = [] if header else match.lines[max(0, index - 1) : index + 2]
    credits = _merge_strengths(
        (1, [match.lines[index]]),
        (TABLE_HEADER_CREDIT, header),
        (NEIGHBOUR_CREDIT, neighbours),
    )
    return {concept: max(credits[concept], context[concept]) for concept in context}


def _get_coverage(query: Query, credits: dict[Concept, float]) -> float:
    return sum(weight * credits.get(concept, 0) for concept, weight in query.weights.items())


def _get_bonus(query: Query, match: _PassageMatch, index: int) -> float:
    line = match.lines[index]
    heading_coverage = _get_coverage(query, _merge_strengths((1, match.headings[-1:])))
    return (
        ADJACENCY_BONUS * max(other.adjacency for other in [line, *match.headings[-1:]])
        + DENSITY_BONUS * line.density
        + HEADING_BONUS * heading_coverage
        + VALUE_BONUS * _has_expected_value(query, match, index)
        + NUMBER_BONUS * (query.expects_number and line.has_number)
        - LABEL_PENALTY * _is_label(match, index)
    )


def _is_label(match: _PassageMatch, index: int) -> bool:
    texts = match.passage.lines
    if index + 1 < len(texts):
        return find_table_header(texts, index + 1) == texts[index]
    return len(texts) == 1 and not match.lines[index].has_number and not texts[index].endswith(".")


def _is_value_given(concept: Concept, match: _PassageMatch) -> bool:
    """A table row may have its unit in another column, so any number in it counts."""
    return any(
        concept.measures & line.measures
        or (line.strengths.get(concept) == 1 and line.has_number and CELL_SEPARATOR in text)
        for text, line in zip(match.passage.lines, match.lines, strict=True)
    )


def _has_expected_value(query: Query, match: _PassageMatch, index: int) -> bool:
    """Return whether the line gives a value of an asked quantity, with its unit or under its column."""
    line = match.lines[index]
    columns = _merge_strengths((1, _get_header_matches(match, index)))
    return any(
        concept.measures & line.measures or (columns[concept] and line.has_number)
        for concept in query.weights
        if concept.measures
    )


def _is_covered(query: Query, credits: dict[Concept, float]) -> bool:
    """Everyday words help to rank lines, but a line can answer without them."""
    weights = {
        concept: weight
        for concept, weight in query.weights.items()
        if concept.kind != ConceptKind.COMMON_WORD
    } or query.weights
    coverage = sum(weight * credits.get(concept, 0) for concept, weight in weights.items()) / sum(
        weights.values()
    )
    return coverage >= query.min_coverage and all(credits.get(concept) for concept in query.required_concepts)
