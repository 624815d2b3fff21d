import wave

import pytest
from pydantic import SecretStr
from sqlalchemy import text
from werkzeug import Response

from tests.helpers import get_error
from tests.media.helpers import (
    SPEECH_PATH,
    create_json_response,
    create_noise,
    create_silence,
    create_speech,
    encode_m4a,
    upload_file,
)

PATH = "/v1/audio/transcriptions"
RECORDING = encode_m4a(create_speech())


@pytest.fixture(autouse=True)
def script_transcript(model):
    model.replies[PATH] = create_json_response({"text": " Thank you.\n"})


def transcribe_file(client, content, mime_type="audio/mp4"):
    return upload_file(client, content, "/transcribe", mime_type)


def mix_samples(first, second):
    return [sum(pair) for pair in zip(first, second, strict=True)]


@pytest.mark.parametrize("mime_type", ["audio/mp4", "audio/m4a", "audio/x-m4a"])
def test_transcribes_m4a_of_any_declared_type(client, mime_type):
    assert transcribe_file(client, RECORDING, mime_type).json == {"text": "Thank you."}


def test_transcribes_wav(client):
    assert transcribe_file(client, SPEECH_PATH.read_bytes()).json == {"text": "Thank you."}


def test_sends_16_kilohertz_mono_wav_to_model(client, model):
    transcribe_file(client, encode_m4a(create_speech(), sample_rate=22_050))

    with wave.open(model.requests[0].files["file"].stream, "rb") as recording:
        assert (recording.getframerate(), recording.getnchannels()) == (16_000, 1)


def test_sends_model_name_and_key(client, model, settings):
    settings.speech_model_name = "whisper"
    settings.speech_model_api_key = SecretStr("speech-key")

    transcribe_file(client, RECORDING)

    [request] = model.requests
    assert (request.form["model"], request.authorization.token) == ("whisper", "speech-key")


@pytest.mark.parametrize(
    "samples",
    [
        pytest.param(create_silence(4), id="silence"),
        pytest.param(create_noise(4, amplitude=3000, smoothing=0.97), id="fan"),
        pytest.param(create_noise(4, amplitude=3000), id="hiss"),
        pytest.param(create_silence(1) + create_noise(3, 3000, 0.9), id="fan after silence"),
        pytest.param(
            create_noise(1, 50) + create_noise(0.02, 6000) + create_noise(1, 50), id="tap"
        ),
    ],
)
def test_returns_no_text_and_skips_model_without_speech(client, model, samples):
    assert transcribe_file(client, encode_m4a(samples)).json == {"text": ""}
    assert model.requests == []


@pytest.mark.parametrize(
    "samples",
    [
        pytest.param(create_speech(volume=0.03), id="quiet"),
        pytest.param(mix_samples(create_speech(3, 0.4), create_noise(3, 600)), id="hiss"),
        pytest.param(mix_samples(create_speech(3, 0.6), create_noise(3, 1000, 0.97)), id="fan"),
    ],
)
def test_detects_speech_in_poor_conditions(client, samples):
    assert transcribe_file(client, encode_m4a(samples)).json == {"text": "Thank you."}


def test_removes_blank_audio_marker(client, model):
    model.replies[PATH] = create_json_response({"text": " [BLANK_AUDIO]\n"})

    assert transcribe_file(client, RECORDING).json == {"text": ""}


@pytest.mark.parametrize(
    "content", [RECORDING[: len(RECORDING) // 2], b"", b"text"], ids=["truncated", "empty", "text"]
)
def test_rejects_damaged_recording(client, content):
    response = transcribe_file(client, content)

    assert get_error(response) == (422, "invalid_audio")


def test_opens_no_url_that_an_uploaded_playlist_names(client, model):
    playlist = f"#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n{model.origin}/a.aac\n#EXT-X-ENDLIST"

    assert get_error(transcribe_file(client, playlist.encode())) == (422, "invalid_audio")
    assert model.requests == []


def test_accepts_recording_that_stopped_just_after_the_limit(client):
    assert transcribe_file(client, encode_m4a(create_silence(120.5))).status_code == 200


def test_rejects_recording_over_the_limit(client):
    response = transcribe_file(client, encode_m4a(create_silence(125)))

    assert get_error(response) == (422, "audio_too_long")


@pytest.mark.parametrize("reply", [Response(status=500), Response("<html>")], ids=["500", "html"])
def test_reports_model_failure(client, model, reply):
    model.replies[PATH] = reply

    response = transcribe_file(client, RECORDING)

    assert get_error(response) == (503, "model_unavailable")


def test_reports_unconfigured_model(client, settings):
    settings.speech_model_url = None

    assert get_error(transcribe_file(client, RECORDING)) == (503, "speech_not_available")


def test_holds_no_transaction_while_waiting_for_model(client, model, session):
    def count_open_transactions():
        with session.get_bind().connect() as connection:
            query = """SELECT count(*) FROM pg_stat_activity
                WHERE datname = current_database() AND state = 'idle in transaction'"""
            return create_json_response({"text": str(connection.scalar(text(query)))})

    model.replies[PATH] = count_open_transactions

    assert transcribe_file(client, RECORDING).json == {"text": "0"}


def test_limits_transcription_rate(client, settings):
    settings.transcription_rate_limit = "1 per minute"
    transcribe_file(client, RECORDING)

    assert get_error(transcribe_file(client, RECORDING)) == (429, "rate_limited")
