"""Finds a query's concepts in one line of a passage."""

import re
from collections import defaultdict
from dataclasses import dataclass
from itertools import pairwise

from assistant.engine.concepts import Concept
from assistant.engine.vocabulary import STOP_WORDS, Phrase
from documents.indexing.layout import CELL_SEPARATOR
from documents.indexing.terms import extract_measures, extract_terms, get_model_pairs, is_number

# The strength of a phrase whose words are close together, but apart or in another order.
SCATTERED_PHRASE_STRENGTH = 0.8
MAX_SCATTER_DISTANCE = 3

_NUMBER_PATTERN = re.compile(r"(?<![\w.])(?<!\w-)\d")
# Step numbers and cross-references, whose digits are not values.
_REFERENCE_PATTERN = re.compile(
    r"^(\d+\.)+\s|\b(fig(ure)?|table|section|chapter|para(graph)?|page|step)s?\.? [\d.-]+", re.IGNORECASE
)


@dataclass(frozen=True)
class LineMatch:
    strengths: dict[Concept, float]
    measures: set[str]
    has_number: bool
    # The fraction of the question's neighbouring concepts that are neighbours in the line too.
    adjacency: float
    # The greatest fraction of one cell's words that the concepts make up.
    density: float


def match_line(line: str, concepts: list[Concept]) -> LineMatch:
    cells = [extract_terms(cell) for cell in line.split(CELL_SEPARATOR)]
    terms = [term for cell in cells for term in cell]
    measures = extract_measures(line)
    term_positions: dict[str, list[int]] = defaultdict(list)
    for position, term in enumerate(terms):
        term_positions[term].append(position)

    strengths: dict[Concept, float] = {}
    positions: dict[Concept, set[int]] = defaultdict(set)
    for concept in concepts:
        for form, form_strength in concept.forms.items():
            if form[0] in measures:
                strength = 1.0
            elif all(term in term_positions for term in form):
                strength, form_positions = _match_form(form, terms, term_positions)
                if strength < 1 and form != concept.phrase:
                    continue
                positions[concept] |= form_positions
            else:
                continue
            strengths[concept] = max(strengths.get(concept, 0), strength * form_strength)

    return LineMatch(
        strengths=strengths,
        measures=measures,
        has_number=_NUMBER_PATTERN.search(_REFERENCE_PATTERN.sub("", line)) is not None,
        adjacency=_get_adjacency([positions[concept] for concept in concepts]),
        density=_get_density(cells, set().union(*positions.values())),
    )


def _match_form(
    form: Phrase, terms: list[str], term_positions: dict[str, list[int]]
) -> tuple[float, set[int]]:
    """Return the strength and the positions of `form`, all of whose terms are in `terms`."""
    starts = [start for start in term_positions[form[0]] if tuple(terms[start : start + len(form)]) == form]
    if starts:
        return 1, {start + offset for start in starts for offset in range(len(form))}
    if get_model_pairs(form) or STOP_WORDS.intersection(form):
        return 0, set()
    for start in term_positions[form[0]]:
        nearest = {min(term_positions[term], key=lambda position: abs(position - start)) for term in form}
        if max(nearest) - min(nearest) < len(form) + MAX_SCATTER_DISTANCE:
            return SCATTERED_PHRASE_STRENGTH, nearest
    return 0, set()


def _get_adjacency(concept_positions: list[set[int]]) -> float:
    adjacent_count = sum(
        any(position + offset in second for position in first for offset in (-1, 1, 2))
        for first, second in pairwise(concept_positions)
    )
    return adjacent_count / max(1, len(concept_positions) - 1)


def _get_density(cells: list[list[str]], matched_positions: set[int]) -> float:
    densities = [0.0]
    cell_start = 0
    for cell in cells:
        words = [
            cell_start + offset
            for offset, term in enumerate(cell)
            if term not in STOP_WORDS and not is_number(term)
        ]
        densities.append(len(matched_positions.intersection(words)) / max(1, len(words)))
        cell_start += len(cell)
    return max(densities)
