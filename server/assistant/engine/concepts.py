"""Splits a question into concepts: the things that an answer has to mention, each in any of its forms."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from difflib import get_close_matches
from itertools import pairwise

from assistant.engine.vocabulary import (
    COMMON_WORDS,
    ENTRIES,
    MAX_PHRASE_LENGTH,
    STOP_WORDS,
    ConceptKind,
    Phrase,
    VocabularyEntry,
)
from documents.indexing.terms import MEASURE_PREFIX, extract_terms, get_model_pairs, is_number

MAX_CONCEPT_COUNT = 24
# How well a form stands for the words of the question, whose strength is 1.
SYNONYM_STRENGTH = 0.92
RELATED_STRENGTH = 0.75
MEASURE_STRENGTH = 0.5
MIN_CORRECTED_WORD_LENGTH = 6
MIN_CORRECTION_SIMILARITY = 0.86

# A word with a digit keeps its hyphens, as in "FC-200B".
_WORD_PATTERN = re.compile(r"[^\W\d_]+-?\d[\w-]*|(?<!\w)-\d[\d.,]*|\d[\d.,]*|[^\W\d_]+")
_SPELLINGS = [phrase[0] for phrase in ENTRIES if len(phrase) == 1]


@dataclass(frozen=True, eq=False)
class Concept:
    kind: ConceptKind
    phrase: Phrase
    # Each form that a passage may use, with its strength.
    forms: dict[Phrase, float]

    @property
    def measures(self) -> set[str]:
        return {form[0] for form in self.forms if form[0].startswith(MEASURE_PREFIX)}


@dataclass(frozen=True)
class _Word:
    text: str
    terms: Phrase
    is_capitalized: bool


def parse_concepts(question: str) -> list[Concept]:
    concepts = {concept.phrase: concept for concept in _read_concepts(_split_words(question))}
    return list(concepts.values())[:MAX_CONCEPT_COUNT]


def get_lookup_terms(form: Phrase) -> list[str]:
    """Return the index terms that a passage with `form` has."""
    return get_model_pairs(form) or [term for term in form if term not in STOP_WORDS] or list(form)


def _split_words(question: str) -> list[_Word]:
    # Capitals mark a name only in the middle of a sentence that is otherwise in lower case.
    has_lower_case_words = re.search(r"\b[a-z]", question) is not None
    words = [
        _Word(
            text=word,
            terms=tuple(extract_terms(word)),
            is_capitalized=has_lower_case_words and (word[0].isupper() if index > 0 else word.isupper()),
        )
        for index, word in enumerate(_WORD_PATTERN.findall(question))
    ]
    return [word for word in words if word.terms]


def _read_concepts(words: list[_Word]) -> Iterator[Concept]:
    index = 0
    while index < len(words):
        word_count, concept = _read_concept(words[index : index + MAX_PHRASE_LENGTH])
        if concept is not None:
            yield _add_compound_forms(concept, words, index) if word_count == 1 else concept
        index += word_count


def _add_compound_forms(concept: Concept, words: list[_Word], index: int) -> Concept:
    """A manual may write words[index] and its neighbour as one word: "mainboard" for "main board"."""
    forms = {
        tuple(extract_terms(first.text + second.text)): SYNONYM_STRENGTH
        for first, second in pairwise(words[max(0, index - 1) : index + 2])
        if all(word.text.isalpha() and word.terms[0] not in STOP_WORDS for word in (first, second))
    }
    return replace(concept, forms=forms | concept.forms)


def _read_concept(words: list[_Word]) -> tuple[int, Concept | None]:
    """Return the concept at the start of `words`, and how many words it has. The longest one wins."""
    for word_count in range(len(words), 1, -1):
        phrase = tuple(term for word in words[:word_count] for term in word.terms)
        if phrase in ENTRIES:
            return word_count, _build_vocabulary_concept(phrase, ENTRIES[phrase])
    # A short capitalized word and a number are a model number with a space, as in "FC 200".
    if len(words) > 1 and _is_model_prefix(words[0]) and _is_model_suffix(words[1]):
        phrase = words[0].terms + words[1].terms
        return 2, Concept(ConceptKind.IDENTIFIER, phrase, {words[0].terms: RELATED_STRENGTH, phrase: 1})
    return 1, _build_word_concept(words[0])


def _is_model_prefix(word: _Word) -> bool:
    is_everyday_word = word.terms[0] in STOP_WORDS or word.terms[0] in COMMON_WORDS
    return word.is_capitalized and len(word.terms) == 1 and len(word.terms[0]) <= 4 and not is_everyday_word


def _is_model_suffix(word: _Word) -> bool:
    return is_number(word.terms[0]) and word.text.isalnum()


def _build_word_concept(word: _Word) -> Concept | None:
    phrase, term = word.terms, word.terms[0]
    if len(phrase) == 1 and term in STOP_WORDS:
        return None
    if phrase in ENTRIES:
        return _build_vocabulary_concept(phrase, ENTRIES[phrase])
    if is_number(term) and len(term) > 1:
        return Concept(ConceptKind.NUMBER, phrase, {phrase: 1})
    if len(phrase) > 1:
        return _build_identifier_concept(phrase)
    # A word in capitals is quoted from a display or a label.
    is_quoted = word.is_capitalized and word.text.isupper()
    if len(term) == 1 or (term in COMMON_WORDS and not is_quoted):
        return Concept(ConceptKind.COMMON_WORD, phrase, {phrase: 1})
    kind = ConceptKind.PROPER_NAME if word.is_capitalized else ConceptKind.OTHER_WORD
    return Concept(kind, phrase, {**_get_corrected_forms(term), phrase: 1})


def _build_identifier_concept(phrase: Phrase) -> Concept:
    """A variant, such as "FC-200B", also matches its series, "FC-200"."""
    return Concept(ConceptKind.IDENTIFIER, phrase, {phrase[:2]: RELATED_STRENGTH, phrase: 1})


def _build_vocabulary_concept(phrase: Phrase, entry: VocabularyEntry) -> Concept:
    forms = {
        form: MEASURE_STRENGTH if form[0].startswith(MEASURE_PREFIX) else RELATED_STRENGTH
        for form in entry.related_phrases
    }
    forms |= dict.fromkeys(entry.synonyms, SYNONYM_STRENGTH) | {phrase: 1}
    return Concept(entry.kind, phrase, forms)


def _get_corrected_forms(term: str) -> dict[Phrase, float]:
    """Return the synonyms of the vocabulary word that `term` may be a misspelling of."""
    if len(term) < MIN_CORRECTED_WORD_LENGTH:
        return {}
    spellings = get_close_matches(term, _SPELLINGS, n=1, cutoff=MIN_CORRECTION_SIMILARITY)
    return {form: RELATED_STRENGTH for spelling in spellings for form in ENTRIES[(spelling,)].synonyms}
