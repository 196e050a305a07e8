import re
from functools import lru_cache

_NUMBER_PATTERN = re.compile(r"[0-9]+")


@lru_cache(maxsize=16384)
def get_natural_sort_key(text: str) -> str:
    """Order "VAV-2" before "VAV-10", ignoring case."""
    return _NUMBER_PATTERN.sub(lambda match: match[0].zfill(12), text.casefold())
