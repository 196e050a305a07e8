import pytest
from hypothesis import HealthCheck, given, settings, strategies

from assistant.engine.search import find_answer_passages
from checkout.tests.factories import ControllerFactory
from documents.tests.factories import build_pdf, create_indexed_document

NOT_FOUND_TEXT = "Not found in project documents"


def test_answer_cites_document_and_page(ask_question, controller_manual):
    answer = ask_question("What is the default baud rate?")

    assert answer["citations"] == [{"documentId": str(controller_manual.id), "page": 3}]


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("how heavy is the controller", "0.6 kg"),
        ("how high off the ground does the stat go", "1.5 m"),
        ("which EOL resistor", "120 ohm"),
        ("thermostat reads high", "P07"),
        ("operating temprature", "-20 to 60"),
    ],
    ids=["synonym", "slang", "abbreviation", "symptom", "misspelling"],
)
def test_answer_is_found_from_other_words(ask_question, question, expected_text):
    assert expected_text in ask_question(question)["text"]


@pytest.mark.parametrize("model", ["FC-200B", "fc200", "FC 200", "FC200C"])
def test_model_number_selects_its_manual(ask_question, model):
    assert "24 VAC" in ask_question(f"{model} supply voltage")["text"]


def test_table_answer_quotes_header_and_matching_row(ask_question):
    assert (
        ask_question("register for fan speed")["text"]
        == "Registers\nRegister\tDescription\n…\n40002\tFan speed"
    )


@pytest.mark.parametrize(
    "question",
    [
        "FC-200 default IP address",
        "TS-10 baud rate",
        "XY-900 supply voltage",
        "how long is the warranty",
        "what is it?",
    ],
    ids=["absent fact", "fact of another product", "unknown product", "mention without value", "no subject"],
)
def test_uncovered_question_is_not_found(ask_question, question):
    answer = ask_question(question)

    assert (answer["text"], answer["citations"]) == (NOT_FOUND_TEXT, [])


@pytest.mark.parametrize(("model", "expected_text"), [("FC-200B", "24 VAC"), ("TS-10", "230 VAC")])
def test_controller_model_steers_answer(ask_question, project, model, expected_text):
    controller = ControllerFactory(project=project, model=model)

    assert expected_text in ask_question("What is the supply voltage?", controllerId=controller.id)["text"]


def test_product_in_question_overrides_controller(ask_question, project):
    controller = ControllerFactory(project=project, model="FC-200B")

    assert "230 VAC" in ask_question("TS-10 supply voltage", controllerId=controller.id)["text"]


def test_specification_answers_for_product_that_it_mentions(ask_question, project, lead):
    content = build_pdf(["Scope of work."], ["Give each FC-200B a static IP address in 10.4.0.0."])
    create_indexed_document(project, lead, title="Controls specification", content=content)

    assert "10.4.0.0" in ask_question("FC-200 IP address")["text"]


def test_long_passage_is_quoted_within_limit(ask_question, project, lead):
    content = build_pdf(["the actuator linkage must move freely through its whole stroke and"] * 30)
    create_indexed_document(project, lead, title="Notes", content=content)

    assert 500 < len(ask_question("actuator linkage")["text"]) <= 600


@settings(max_examples=50, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
@given(question=strategies.text(alphabet="ab 1½²ﬁİß'\\&|!():*<->@_.,Ω電", max_size=20))
def test_search_syntax_in_question_is_text(project, controller_manual, question):
    assert len(find_answer_passages(project_id=project.id, question=f"weight {question}")) <= 1
