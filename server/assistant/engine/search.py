"""The default engine: finds the passages that answer a question."""

from collections.abc import Iterator
from dataclasses import replace
from uuid import UUID

from assistant.engine.concepts import Concept, parse_concepts
from assistant.engine.corpus import DocumentProfile, find_product_names, load_profiles, select_documents
from assistant.engine.query import Query, build_query
from assistant.engine.ranking import RankedPassage, get_page_key, rank_passages
from assistant.engine.retrieval import find_candidates

MAX_PASSAGE_COUNT = 3
# Further passages are returned if they score within this margin of the best one.
SCORE_MARGIN = 0.2
MIN_GENERAL_DOCUMENT_COVERAGE = 0.8


def find_answer_passages(
    *, project_id: UUID, question: str, controller_model: str = ""
) -> list[RankedPassage]:
    """Return passages on different pages, best first, or none if no passage covers the question."""
    concepts = parse_concepts(question)
    model_concepts = parse_concepts(controller_model)
    profiles = load_profiles(project_id=project_id, concepts=[*concepts, *model_concepts])
    if not concepts or not profiles:
        return []
    for query in _list_queries(question, concepts, model_concepts, profiles):
        answers = [ranked for ranked in rank_passages(query, find_candidates(query)) if ranked.is_answer]
        if answers:
            return _select_pages(answers)
    return []


def _list_queries(
    question: str, concepts: list[Concept], model_concepts: list[Concept], profiles: list[DocumentProfile]
) -> Iterator[Query]:
    """Search the product's own documents, then general ones, and never another model's manual.

    A product that the question names overrides the controller's model.
    """
    product_names = find_product_names(concepts, profiles)
    own_documents = select_documents(product_names or find_product_names(model_concepts, profiles), profiles)
    yield build_query(question, concepts=concepts, product_names=product_names, documents=own_documents)

    own_ids = {document.id for document in own_documents}
    general_documents = [
        profile for profile in profiles if profile.id not in own_ids and not profile.has_model_in_title
    ]
    if general_documents:
        query = build_query(question, concepts=concepts, product_names=[], documents=general_documents)
        # A specification or a schedule answers for a product only where it mentions it.
        yield replace(
            query,
            required_concepts=[*query.required_concepts, *product_names],
            min_coverage=MIN_GENERAL_DOCUMENT_COVERAGE,
        )


def _select_pages(answers: list[RankedPassage]) -> list[RankedPassage]:
    best_by_page: dict[tuple[UUID, int], RankedPassage] = {}
    for ranked in answers:
        if ranked.score >= answers[0].score - SCORE_MARGIN:
            best_by_page.setdefault(get_page_key(ranked.passage), ranked)
    return list(best_by_page.values())[:MAX_PASSAGE_COUNT]
