"""Finds candidate passages with PostgreSQL's full-text index."""

from functools import reduce
from itertools import accumulate
from operator import add

from django.contrib.postgres.search import SearchQueryField
from django.db.models import BooleanField, Case, Expression, F, Func, Value, When
from django.db.models.functions import Cast

from assistant.engine.concepts import RELATED_STRENGTH, Concept, get_lookup_terms
from assistant.engine.corpus import count_matches
from assistant.engine.query import Query
from assistant.engine.vocabulary import Phrase
from documents.models import Passage

CANDIDATE_COUNT = 60
# At most this many matches are scored, so that the time does not grow with the number of pages.
MAX_MATCH_COUNT = 1500


def find_candidates(query: Query) -> list[Passage]:
    """Return the passages that have the greatest weight of the query's concepts."""
    forms = {concept: _get_occurring_forms(concept, query) for concept in query.weights}
    forms = {concept: concept_forms for concept, concept_forms in forms.items() if concept_forms}
    if not forms:
        return []
    match_ids = Passage.objects.filter(
        _match_tsquery(_build_filter_tsquery(forms, query)),
        document__in=[document.id for document in query.documents],
    ).values("id")[:MAX_MATCH_COUNT]
    score = reduce(add, (_score_concept(concept, forms[concept], query) for concept in forms))
    matches = Passage.objects.filter(id__in=match_ids).defer("search_vector")
    return list(matches.order_by(score.desc(), "id")[:CANDIDATE_COUNT])


def _get_occurring_forms(concept: Concept, query: Query) -> list[Phrase]:
    return [form for form in concept.forms if any(document.count_form(form) for document in query.documents)]


def _build_filter_tsquery(forms: dict[Concept, list[Phrase]], query: Query) -> str:
    """Match any of the rarest concepts, as many as fit MAX_MATCH_COUNT, or else both of the two rarest."""
    match_counts = {concept: count_matches(concept, query.documents) for concept in forms}
    concepts = sorted(forms, key=match_counts.__getitem__)
    total_counts = accumulate(match_counts[concept] for concept in concepts)
    rare_concept_count = sum(total_count <= MAX_MATCH_COUNT for total_count in total_counts)
    if rare_concept_count:
        return " | ".join(_build_tsquery(forms[concept]) for concept in concepts[:rare_concept_count])
    return " & ".join(_build_tsquery(forms[concept]) for concept in concepts[:2])


def _score_concept(concept: Concept, forms: list[Phrase], query: Query) -> Expression:
    close_forms = [form for form in forms if concept.forms[form] > RELATED_STRENGTH]
    weight = query.weights[concept]
    return Case(
        When(_match_tsquery(_build_tsquery(close_forms or forms)), then=weight),
        When(_match_tsquery(_build_tsquery(forms)), then=weight * RELATED_STRENGTH),
        default=0.0,
    )


def _build_tsquery(forms: list[Phrase]) -> str:
    # Terms hold only letters, digits, ".", "_" and "@", none of which is a tsquery operator.
    return f"({' | '.join(' & '.join(get_lookup_terms(form)) for form in forms)})"


def _match_tsquery(tsquery: str) -> Func:
    """Cast `tsquery`, since SearchQuery would parse and stem its terms a second time."""
    return Func(
        F("search_vector"),
        Cast(Value(tsquery), SearchQueryField()),
        template="(%(expressions)s)",
        arg_joiner=" @@ ",
        output_field=BooleanField(),
    )
