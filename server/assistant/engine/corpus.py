"""What the project's indexed documents contain of a question's concepts."""

import re
from dataclasses import dataclass, field
from functools import lru_cache
from uuid import UUID

from assistant.engine.concepts import RELATED_STRENGTH, Concept, get_lookup_terms
from assistant.engine.vocabulary import ConceptKind, Phrase
from documents.indexing.terms import extract_index_terms
from documents.models import Document, DocumentTerm, IndexState

# A word on a cover is a name if the documents with that cover hold this fraction of its occurrences.
MIN_NAME_CONCENTRATION = 0.75
_MODEL_NUMBER_PATTERN = re.compile(r"[A-Za-z]{2}-?\d")
_NAME_KINDS = (ConceptKind.IDENTIFIER, ConceptKind.PROPER_NAME, ConceptKind.OTHER_WORD)


@dataclass(frozen=True)
class DocumentProfile:
    id: UUID
    title: str
    page_count: int
    # The terms of the title and the cover.
    identity_terms: set[str]
    passage_counts: dict[str, int] = field(default_factory=dict)

    def count_form(self, form: Phrase) -> int:
        """Return an upper bound of the number of passages with `form`."""
        return min(self.passage_counts.get(term, 0) for term in get_lookup_terms(form))

    def count_concept(self, concept: Concept) -> int:
        return max(map(self.count_form, concept.forms))

    @property
    def has_model_in_title(self) -> bool:
        return _MODEL_NUMBER_PATTERN.search(self.title) is not None

    def is_about(self, concept: Concept) -> bool:
        is_series_enough = concept.kind == ConceptKind.IDENTIFIER
        return any(
            self.identity_terms.issuperset(get_lookup_terms(form))
            for form, strength in concept.forms.items()
            if strength > RELATED_STRENGTH or is_series_enough
        )


def load_profiles(*, project_id: UUID, concepts: list[Concept]) -> list[DocumentProfile]:
    documents = Document.objects.filter(project=project_id, index_state=IndexState.INDEXED)
    profiles = {
        document_id: DocumentProfile(document_id, title, page_count, set(_extract_title_terms(title)))
        for document_id, title, page_count in documents.values_list("id", "title", "page_count")
    }
    terms = {term for concept in concepts for form in concept.forms for term in get_lookup_terms(form)}
    term_rows = DocumentTerm.objects.filter(project=project_id, term__in=terms, document__in=documents)
    for document_id, term, passage_count, is_on_cover in term_rows.values_list(
        "document_id", "term", "passage_count", "is_on_cover"
    ):
        # A document can finish indexing between the two queries.
        if profile := profiles.get(document_id):
            profile.passage_counts[term] = passage_count
            if is_on_cover:
                profile.identity_terms.add(term)
    return list(profiles.values())


def count_matches(concept: Concept, profiles: list[DocumentProfile]) -> int:
    return sum(profile.count_concept(concept) for profile in profiles)


def find_product_names(concepts: list[Concept], profiles: list[DocumentProfile]) -> list[Concept]:
    """Return the concepts that say which product is meant, rather than what is asked about it."""
    return [concept for concept in concepts if concept.kind in _NAME_KINDS and _is_name(concept, profiles)]


def select_documents(names: list[Concept], profiles: list[DocumentProfile]) -> list[DocumentProfile]:
    """Return the documents that match `names` best: all of them if there is no name."""
    scores = [sum(_score_name(name, profile) for name in names) for profile in profiles]
    best_score = max(scores, default=0)
    return [profile for profile, score in zip(profiles, scores, strict=True) if score == best_score]


def _score_name(name: Concept, profile: DocumentProfile) -> int:
    if profile.is_about(name):
        return 4 if name.kind == ConceptKind.IDENTIFIER else 2
    return 1 if profile.count_concept(name) else 0


def _is_name(concept: Concept, profiles: list[DocumentProfile]) -> bool:
    own_profiles = [profile for profile in profiles if profile.is_about(concept)]
    if not own_profiles:
        return False
    own_count = count_matches(concept, own_profiles)
    total_count = count_matches(concept, profiles)
    is_in_title = any(concept.phrase[0] in _extract_title_terms(profile.title) for profile in own_profiles)
    return is_in_title or own_count >= MIN_NAME_CONCENTRATION * total_count


@lru_cache(maxsize=10_000)
def _extract_title_terms(title: str) -> frozenset[str]:
    return frozenset(extract_index_terms(title))
