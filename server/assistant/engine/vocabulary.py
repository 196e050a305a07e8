"""Loads the word lists. Every expression is a sequence of terms."""

from dataclasses import dataclass
from enum import Enum, auto
from pathlib import Path

from documents.indexing.terms import MEASURE_PREFIX, extract_terms

Phrase = tuple[str, ...]


class ConceptKind(Enum):
    # A model number or a code, such as "FC-200" or "E14".
    IDENTIFIER = auto()
    # A capitalized word that is in no word list.
    PROPER_NAME = auto()
    QUANTITY = auto()
    SUBJECT = auto()
    EQUIPMENT = auto()
    NUMBER = auto()
    COMMON_WORD = auto()
    OTHER_WORD = auto()


_KINDS_BY_FILE_NAME = {
    "quantities.txt": ConceptKind.QUANTITY,
    "equipment.txt": ConceptKind.EQUIPMENT,
    "subjects.txt": ConceptKind.SUBJECT,
}


@dataclass(frozen=True)
class VocabularyEntry:
    synonyms: list[Phrase]
    related_phrases: list[Phrase]
    kind: ConceptKind


def _read_lines(file_name: str) -> list[str]:
    lines = (Path(__file__).parent / "wordlists" / file_name).read_text(encoding="utf-8").splitlines()
    return [line for line in lines if line and not line.startswith("#")]


def _parse_phrases(text: str) -> list[Phrase]:
    expressions = filter(None, map(str.strip, text.split(",")))
    return [
        (expression,) if expression.startswith(MEASURE_PREFIX) else tuple(extract_terms(expression))
        for expression in expressions
    ]


def _load_entries() -> dict[Phrase, VocabularyEntry]:
    entries: dict[Phrase, VocabularyEntry] = {}
    for file_name, kind in _KINDS_BY_FILE_NAME.items():
        for line in _read_lines(file_name):
            synonyms, _, related = line.partition(">")
            entry = VocabularyEntry(_parse_phrases(synonyms), _parse_phrases(related), kind)
            # An expression that has two entries keeps the first.
            entries = dict.fromkeys(entry.synonyms, entry) | entries
    return entries


ENTRIES = _load_entries()
MAX_PHRASE_LENGTH = max(map(len, ENTRIES))
STOP_WORDS = frozenset(extract_terms(" ".join(_read_lines("stop_words.txt"))))
COMMON_WORDS = frozenset(extract_terms(" ".join(_read_lines("common_words.txt"))))
