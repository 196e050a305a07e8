"""A question's concepts, weighted for the documents that will be searched."""

import math
import re
from dataclasses import dataclass

from assistant.engine.concepts import Concept
from assistant.engine.corpus import DocumentProfile, count_matches
from assistant.engine.vocabulary import ConceptKind

# The weight of the uncommon concepts that an answer has to cover.
MIN_COVERAGE = 0.56
PASSAGES_PER_PAGE = 3
# The weight of a concept on every page, relative to one that occurs once.
MIN_RARITY = 0.45
# An uncommon word that no document has is probably the subject that they do not cover.
ABSENT_WORD_WEIGHT = 1.0
_KIND_WEIGHTS = {
    ConceptKind.IDENTIFIER: 1.3,
    ConceptKind.PROPER_NAME: 1.1,
    ConceptKind.QUANTITY: 1.0,
    ConceptKind.SUBJECT: 1.0,
    ConceptKind.OTHER_WORD: 0.8,
    ConceptKind.EQUIPMENT: 0.8,
    ConceptKind.NUMBER: 0.9,
    ConceptKind.COMMON_WORD: 0.3,
}
_NUMBER_QUESTION_PATTERN = re.compile(
    r"\bhow (many|much)\b|\b(max|maximum|min|minimum|default|size|rating|number|value)\b|#", re.IGNORECASE
)
_PROCEDURE_QUESTION_PATTERN = re.compile(r"\bhow (do|to|can|should)\b|\bwhere\b", re.IGNORECASE)


@dataclass(frozen=True)
class Query:
    # What is asked, in the question's order. The weights add up to 1.
    weights: dict[Concept, float]
    # A page that lacks one of these does not answer the question.
    required_concepts: list[Concept]
    documents: list[DocumentProfile]
    min_coverage: float
    expects_number: bool
    # "How do I ..." is answered by steps, even if it names a quantity.
    expects_procedure: bool


def build_query(
    question: str, *, concepts: list[Concept], product_names: list[Concept], documents: list[DocumentProfile]
) -> Query:
    subjects = [concept for concept in concepts if concept not in product_names]
    if all(concept.kind == ConceptKind.COMMON_WORD for concept in subjects):
        subjects = concepts
    weights = {concept: _get_weight(concept, documents) for concept in subjects}
    total_weight = sum(weights.values())
    return Query(
        weights={concept: weight / total_weight for concept, weight in weights.items()},
        required_concepts=[concept for concept in subjects if _is_required(concept, documents)],
        documents=documents,
        min_coverage=MIN_COVERAGE,
        expects_number=_NUMBER_QUESTION_PATTERN.search(question) is not None,
        expects_procedure=_PROCEDURE_QUESTION_PATTERN.search(question) is not None,
    )


def _is_required(concept: Concept, documents: list[DocumentProfile]) -> bool:
    if concept.kind == ConceptKind.SUBJECT:
        # Documents that never mention a technical subject, in any form, say nothing about it.
        return count_matches(concept, documents) == 0
    return concept.kind in (ConceptKind.IDENTIFIER, ConceptKind.PROPER_NAME, ConceptKind.QUANTITY)


def _get_weight(concept: Concept, documents: list[DocumentProfile]) -> float:
    """Return the kind's weight, times the inverse passage frequency scaled from MIN_RARITY to 1."""
    match_count = count_matches(concept, documents)
    if concept.kind == ConceptKind.NUMBER and match_count == 0:
        # A number that no document has is a reading that the user took.
        return _KIND_WEIGHTS[ConceptKind.COMMON_WORD]
    if concept.kind == ConceptKind.OTHER_WORD and match_count == 0:
        return ABSENT_WORD_WEIGHT
    passage_count = PASSAGES_PER_PAGE * sum(document.page_count for document in documents)
    frequency = min(1, math.log1p(match_count) / math.log1p(passage_count))
    return _KIND_WEIGHTS[concept.kind] * (1 - (1 - MIN_RARITY) * frequency)
