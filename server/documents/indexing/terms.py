"""Text analysis, shared by indexing and by questions.

Letters and digits are separate terms, so "RS485", "RS-485" and "RS 485" are the same sequence, and
"FC200" is the start of "FC-200B".
"""

import re
import unicodedata
from functools import lru_cache
from itertools import pairwise

import snowballstemmer

MAX_TERM_LENGTH = 40
MEASURE_PREFIX = "@"

_TOKEN_PATTERN = re.compile(r"[^\W\d_]+|\d{1,3}(?:,\d{3})+\b|\d+(?:\.\d+)?")
_ROMAN_NUMERALS = {"ii": "2", "iii": "3", "iv": "4"}
# The Snowball stemmer reduces these words to the stem of a word with another meaning.
_UNSTEMMED_WORDS = {
    "computer": "computer",
    "controller": "controller",
    "controllers": "controller",
    "mains": "mains",
    "rated": "rating",
    "rating": "rating",
    "ratings": "rating",
    "setting": "setting",
    "settings": "setting",
    "terminal": "terminal",
    "terminals": "terminal",
}
_UNIT_PATTERNS = {
    "current": r"m?A|[Mm]?[Aa]mp(?:ere)?s?|ma",
    "duration": r"m?s|(?i:m?sec(?:ond)?s?|min(?:ute)?s?|h|hrs?|hours?|days?|weeks?|months?|years?)",
    "frequency": r"(?i:[kmg]?hz)",
    "humidity": r"% ?(?i:r\.? ?h)",
    "length": r"[mck]?m|(?i:ft|feet|foot|inch(?:es)?|met(?:er|re)s?)|in\.|[\"”]",
    "mass": r"(?i:kg|lbs?|oz|grams?|pounds?)|g",
    "power": r"[mk]?W|k?VA|(?i:watts?)",
    "pressure": r"(?i:k?pa|psig?|m?bar|in\.? ?w\.?[cg])",
    "resistance": r"(?i:k? ?(?:ohms?|Ω))",
    "speed": r"(?i:k?bps|baud|k?bit/s)",
    "temperature": r"[°ºo˚] ?[CF]|[CFK°]|(?i:deg(?:rees?)?)",
    "torque": r"(?i:n[ ·.-]?m|in[ .·-]*lbs?|lbf?[ .·-]*in)",
    "voltage": r"(?i:[mk]?v ?(?:ac|dc)?|volts?)",
    "wiresize": r"(?i:awg|gauge|mm2|sq\.? ?mm)",
}
_MEASURE_PATTERNS = {
    MEASURE_PREFIX + quantity: re.compile(rf"\d[ -]?(?:{unit})(?!\w)")
    for quantity, unit in _UNIT_PATTERNS.items()
}


def extract_terms(text: str) -> list[str]:
    """Return the stemmed words and the numbers of `text`, in order."""
    tokens = _TOKEN_PATTERN.findall(unicodedata.normalize("NFKC", text).casefold())
    return [_normalize_token(token[:MAX_TERM_LENGTH]) for token in tokens]


def extract_measures(text: str) -> set[str]:
    """Return a term for each quantity that `text` gives a value of: "@voltage" for "24 VAC"."""
    normalized_text = unicodedata.normalize("NFKC", text)
    if not re.search(r"\d", normalized_text):
        return set()
    return {term for term, pattern in _MEASURE_PATTERNS.items() if pattern.search(normalized_text)}


def extract_index_terms(*texts: str) -> set[str]:
    """Return the terms, the measures and the word-number pairs of `texts`."""
    index_terms: set[str] = set()
    for text in texts:
        terms = extract_terms(text)
        index_terms.update(terms, extract_measures(text), get_model_pairs(terms))
    return index_terms


def get_model_pairs(terms: list[str] | tuple[str, ...]) -> list[str]:
    """Return "fc_200" for ["fc", "200"]. A pair is far rarer than its parts, so it finds a model quickly."""
    return [f"{word}_{number}" for word, number in pairwise(terms) if word.isalpha() and is_number(number)]


def is_number(term: str) -> bool:
    return term[0].isdigit()


@lru_cache(maxsize=100_000)
def _normalize_token(token: str) -> str:
    if is_number(token):
        return re.sub(r"^0+(?=\d)", "", token.replace(",", ""))
    return _ROMAN_NUMERALS.get(token) or _UNSTEMMED_WORDS.get(token) or _stem_word(token)


def _stem_word(word: str) -> str:
    # A stemmer holds state while it runs, so threads cannot share one.
    return str(snowballstemmer.stemmer("english").stemWord(word))
