import json
from threading import Thread

import pytest

from assistant.tests.model_server import ModelServer

QUESTION = "FC-200 operating temperature"
QUOTED_ROW = "Operating temperature\t-20 to 60 °C"


@pytest.fixture
def model_server(settings):
    with ModelServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        settings.ASSISTANT_MODEL_URL = server.url
        yield server
        server.shutdown_event.set()
        server.shutdown()


def test_supported_answer_is_returned_with_its_citation(ask_question, model_server):
    model_server.set_answer("The FC-200B runs from -20 to 60 °C.", passages=[1])

    answer = ask_question(QUESTION)

    assert (answer["text"], answer["citations"][0]["page"]) == ("The FC-200B runs from -20 to 60 °C.", 2)


@pytest.mark.parametrize(
    ("text", "passages"),
    [
        ("It runs up to 70 °C.", [1]),
        ("It runs from 20 to 60 °C.", [1]),
        ("It runs up to 60 °C.", [2]),
        ("It runs up to 60 °C.", [0]),
        ("It runs up to 60 °C.", []),
        ("", [1]),
        ("long " * 200, [1]),
    ],
    ids=["new number", "lost sign", "unknown passage", "passage zero", "no citation", "empty", "too long"],
)
def test_unsupported_answer_falls_back_to_quotation(ask_question, model_server, text, passages):
    model_server.set_answer(text, passages=passages)

    assert QUOTED_ROW in ask_question(QUESTION)["text"]


@pytest.mark.parametrize("content", ["Sure, here you are.", "[]", "null", None])
def test_malformed_reply_falls_back_to_quotation(ask_question, model_server, content):
    model_server.reply_content = content

    assert QUOTED_ROW in ask_question(QUESTION)["text"]


def test_server_error_falls_back_to_quotation(ask_question, model_server):
    model_server.set_answer("It runs up to 60 °C.", passages=[1])
    model_server.reply_status = 500

    assert QUOTED_ROW in ask_question(QUESTION)["text"]


def test_timeout_falls_back_to_quotation(ask_question, model_server, settings):
    settings.ASSISTANT_MODEL_TIMEOUT_SECONDS = 0.1
    model_server.is_unresponsive = True

    assert QUOTED_ROW in ask_question(QUESTION)["text"]


def test_model_is_not_asked_without_passages(ask_question, model_server):
    ask_question("FC-200 default IP address")

    assert model_server.request_bodies == []


def test_document_text_is_sent_only_as_json_data(ask_question, model_server):
    ask_question(QUESTION)

    system_message, user_message = model_server.request_bodies[0]["messages"]
    assert QUOTED_ROW in json.loads(user_message["content"])["passages"][0]["text"]
    assert "Operating temperature" not in system_message["content"]
