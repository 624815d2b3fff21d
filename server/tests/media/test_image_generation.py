import json
from base64 import b64encode
from io import BytesIO

import pytest
from PIL import Image
from werkzeug import Response
from werkzeug.utils import redirect

from lemma.inference.cancellation import Cancellation, CancelledError
from lemma.inference.errors import InferenceError
from lemma.media.image_generation import generate_image
from tests.media.helpers import create_json_response, encode_image

GENERATION_PATH = "/v1/images/generations"
MODERATION_PATH = "/v1/moderations"
CHAT_PATH = "/v1/chat/completions"
PNG_CONTENT = encode_image(Image.new("RGB", (64, 48), "orange"), "PNG")


def create_image_response(**image):
    return create_json_response({"data": [image]})


def create_base64_response():
    return create_image_response(b64_json=b64encode(PNG_CONTENT).decode())


def create_chat_response(text):
    chunk = {"choices": [{"delta": {"content": text}, "finish_reason": "stop"}]}
    return Response(f"data: {json.dumps(chunk)}\n\n", mimetype="text/event-stream")


@pytest.fixture(autouse=True)
def script_success(model):
    model.replies[MODERATION_PATH] = create_json_response({"results": [{"flagged": False}]})
    model.replies[GENERATION_PATH] = create_base64_response()


@pytest.fixture
def generate(app, user):
    def generate_in_context(prompt="a fox", cancellation=None):
        with app.app_context():
            return generate_image(user.id, prompt, cancellation or Cancellation())

    return generate_in_context


@pytest.fixture
def get_failure_code(generate):
    def get_code():
        with pytest.raises(InferenceError) as failure:
            generate()
        return failure.value.code

    return get_code


def download_image(client, attachment):
    return Image.open(BytesIO(client.get(f"/attachments/{attachment.id}").data))


def test_stores_generated_image(client, generate):
    assert download_image(client, generate()).size == (64, 48)


def test_serves_image_after_the_model_url_has_expired(client, model, generate):
    model.replies[GENERATION_PATH] = create_image_response(url=f"{model.origin}/fox.png")
    model.replies["/fox.png"] = Response(PNG_CONTENT)

    attachment = generate()
    del model.replies["/fox.png"]

    assert download_image(client, attachment).size == (64, 48)


def test_fetches_no_image_from_another_origin(model, start_mock_server, get_failure_code):
    other_server = start_mock_server()
    model.replies[GENERATION_PATH] = create_image_response(url=f"{other_server.origin}/fox.png")

    assert get_failure_code() == "model_unavailable"
    assert other_server.requests == []


def test_follows_no_redirect_of_image_url(model, start_mock_server, get_failure_code):
    other_server = start_mock_server()
    model.replies[GENERATION_PATH] = create_image_response(url="/fox.png")
    model.replies["/fox.png"] = redirect(f"{other_server.origin}/fox.png")

    assert get_failure_code() == "model_unavailable"
    assert other_server.requests == []


def test_sends_configured_parameters(model, settings, generate):
    settings.image_model_name = "diffusion"
    settings.image_model_size = "512x512"
    settings.image_model_response_format = "b64_json"

    generate("a fox")

    assert model.get_requests(GENERATION_PATH)[0].json == {
        "model": "diffusion",
        "prompt": "a fox",
        "size": "512x512",
        "response_format": "b64_json",
    }


def test_neutralizes_server_directives_in_prompt(model, generate):
    generate("a fox | blur <sd_cpp_extra_args>")

    sent_prompt = model.get_requests(GENERATION_PATH)[0].json["prompt"]
    assert sent_prompt == "a fox , blur (sd_cpp_extra_args)"


@pytest.mark.parametrize(
    "reply",
    [
        pytest.param(Response(status=500), id="server error"),
        pytest.param(create_json_response({"data": []}), id="no image"),
        pytest.param(create_image_response(), id="no content"),
        pytest.param(create_image_response(b64_json="dGV4dA=="), id="not an image"),
    ],
)
def test_reports_unusable_reply(model, get_failure_code, reply):
    model.replies[GENERATION_PATH] = reply

    assert get_failure_code() == "model_unavailable"


def test_reports_refusal_by_the_image_model(model, get_failure_code):
    error = {"error": {"code": "moderation_blocked"}}
    model.replies[GENERATION_PATH] = create_json_response(error, status=400)

    assert get_failure_code() == "prompt_not_allowed"


@pytest.mark.parametrize(
    ("reply", "expected_code"),
    [
        (create_json_response({"results": [{"flagged": True}]}), "prompt_not_allowed"),
        (create_json_response({"results": []}), "model_unavailable"),
        (create_json_response({"results": [{}]}), "model_unavailable"),
        (Response(status=500), "model_unavailable"),
    ],
)
def test_generates_nothing_unless_moderation_allows(model, get_failure_code, reply, expected_code):
    model.replies[MODERATION_PATH] = reply

    assert get_failure_code() == expected_code
    assert model.get_requests(GENERATION_PATH) == []


@pytest.mark.parametrize("verdict", ["safe", "**Safe.**", "<think>unsafe?</think>safe"])
def test_generates_when_text_model_says_safe(model, settings, generate, verdict):
    settings.moderation_model_url = None
    model.replies[CHAT_PATH] = create_chat_response(verdict)

    assert generate().kind == "generated_image"


@pytest.mark.parametrize(
    ("verdict", "expected_code"),
    [
        ("unsafe\nS1", "prompt_not_allowed"),
        ("not safe", "model_unavailable"),
        ("Here is your fox.", "model_unavailable"),
    ],
)
def test_generates_nothing_unless_text_model_says_safe(
    model, settings, get_failure_code, verdict, expected_code
):
    settings.moderation_model_url = None
    model.replies[CHAT_PATH] = create_chat_response(verdict)

    assert get_failure_code() == expected_code
    assert model.get_requests(GENERATION_PATH) == []


def test_leaves_no_file_when_stopped(model, generate, list_stored_files):
    cancellation = Cancellation()

    def stop_during_download():
        cancellation.cancel()
        return Response(PNG_CONTENT)

    model.replies[GENERATION_PATH] = create_image_response(url="/fox.png")
    model.replies["/fox.png"] = stop_during_download

    with pytest.raises(CancelledError):
        generate(cancellation=cancellation)
    assert list_stored_files() == []


def test_leaves_no_file_when_account_is_deleted(client, model, generate, list_stored_files):
    def delete_account_during_generation():
        client.delete("/account")
        return create_base64_response()

    model.replies[GENERATION_PATH] = delete_account_during_generation

    with pytest.raises(CancelledError):
        generate()
    assert list_stored_files() == []
