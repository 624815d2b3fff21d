from sqlalchemy import func, select

from lemma.media.models import Attachment
from tests.answers.helpers import (
    PAUSE,
    WAIT_TIMEOUT_SECONDS,
    post_question,
    send_question,
    wait_until,
)
from tests.helpers import get_error

PROMPT = "a fox reading in a library"


def get_used_counts(client):
    usage = client.get("/usage").json
    return {"questions": usage["questionsUsed"], "images": usage["imagesUsed"]}


def test_image_answer_has_an_attachment_and_counts_as_an_image(ask, client, model):
    model.add_reply("safe")

    answer = ask(PROMPT, mode="image").answer

    assert answer["attachment"]["kind"] == "generated_image"
    assert get_used_counts(client) == {"questions": 0, "images": 1}


def test_refunds_a_refused_prompt(ask, client, model):
    model.add_reply("unsafe")

    answer = ask(PROMPT, mode="image").answer

    assert answer["errorCode"] == "prompt_not_allowed"
    assert get_used_counts(client)["images"] == 0


def test_stop_refunds_an_image_and_stores_no_file(client, model, session, start_worker):
    model.add_reply(PAUSE, "safe")
    stream = send_question(client, PROMPT, mode="image")
    worker = start_worker()
    wait_until(lambda: model.count_open_requests() == 1)

    client.post(f"/messages/{stream.answer_id}/stop")
    model.resume_replies()
    worker.result(WAIT_TIMEOUT_SECONDS)

    assert get_used_counts(client)["images"] == 0
    assert session.scalar(select(func.count(Attachment.id))) == 0


def test_refuses_an_image_without_charge_when_no_model_is_configured(client, settings):
    settings.image_model_url = None

    response = post_question(client, PROMPT, mode="image")

    assert get_error(response) == (503, "images_not_available")
    assert get_used_counts(client)["images"] == 0
