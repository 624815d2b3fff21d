import pytest

from tests.factories import UserFactory
from tests.helpers import get_error
from tests.media.helpers import create_speech, encode_m4a, upload_file, upload_photo


def test_serves_photo_as_jpeg(client):
    response = client.get(f"/attachments/{upload_photo(client)}")

    assert response.mimetype == "image/jpeg"


def test_hides_attachment_from_other_users(client, create_client):
    response = create_client(UserFactory()).get(f"/attachments/{upload_photo(client)}")

    assert get_error(response) == (404, "attachment_not_found")


@pytest.mark.parametrize("body", [{}, {"data": {"file": "text"}}, {"json": {"file": "text"}}])
def test_rejects_request_without_file(client, body):
    response = client.post("/attachments", **body)

    assert get_error(response) == (422, "invalid_request")


def test_stores_recording_with_its_measured_duration(client):
    attachment = upload_file(client, encode_m4a(create_speech(seconds=3))).json

    assert (attachment["kind"], attachment["durationSec"]) == ("audio", 3)


def test_limits_upload_rate(client, settings):
    settings.upload_rate_limit = "1 per minute"
    upload_photo(client)

    assert get_error(upload_file(client, b"")) == (429, "rate_limited")


def test_counts_uploads_per_user(client, create_client, settings):
    settings.upload_rate_limit = "1 per minute"
    upload_photo(client)

    assert upload_photo(create_client(UserFactory()))


def test_reports_unconfigured_models_as_unavailable(client):
    availability = client.get("/media/availability").json

    assert not availability["isSpeechAvailable"]
    assert not availability["isImageAvailable"]


def test_reports_configured_models_with_image_size(client, model, settings):
    settings.image_model_size = "768x512"

    assert client.get("/media/availability").json == {
        "isSpeechAvailable": True,
        "isImageAvailable": True,
        "imageWidth": 768,
        "imageHeight": 512,
    }
