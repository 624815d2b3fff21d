"""Validates uploaded photos and recordings, then stores or transcribes them."""

from collections.abc import Callable
from threading import BoundedSemaphore
from typing import TypeVar

from flask import current_app

from lemma.accounts.models import User
from lemma.concurrency import run_in_thread
from lemma.errors import ApiError, ErrorCode
from lemma.extensions import get_settings
from lemma.inference.endpoint import ModelEndpoint
from lemma.inference.errors import InferenceError
from lemma.inference.speech import HttpSpeechModel, SpeechModel
from lemma.media import audio, images, service
from lemma.media.models import Attachment, AttachmentKind
from lemma.media.voice_activity import contains_speech

PHOTO_JPEG_QUALITY = 80
TRANSCRIPTION_TIMEOUT_SECONDS = 50
# Bounds the memory of a web process: one decoded photo can take 200 MB.
MAX_CONCURRENT_DECODERS = 2

Decoded = TypeVar("Decoded")

_decoder_slots = BoundedSemaphore(MAX_CONCURRENT_DECODERS)


def create_attachment(user: User, content: bytes) -> Attachment:
    """Store a photo or an m4a recording. Its declared name and type are ignored."""
    if audio.is_m4a(content):
        pcm = _run_decoder(lambda: audio.decode_audio(content))
        return service.store_recording(user.id, content, round(audio.get_duration_seconds(pcm)))
    photo = _run_decoder(lambda: images.normalize_image(content, PHOTO_JPEG_QUALITY))
    return service.store_image(user.id, AttachmentKind.PHOTO, photo)


def transcribe_recording(content: bytes) -> str:
    """Return the words of a recording, which is not stored."""
    model = _create_speech_model()
    pcm = _run_decoder(lambda: audio.decode_audio(content))
    if not run_in_thread(contains_speech, pcm):
        return ""
    try:
        return model.transcribe_audio(audio.encode_wav(pcm))
    except InferenceError as error:
        current_app.logger.warning("Transcription failed: %s", error)
        raise ApiError(503, error.code, str(error)) from error


def _run_decoder(decode: Callable[[], Decoded]) -> Decoded:
    try:
        with _decoder_slots:
            return run_in_thread(decode)
    except images.ImageTooLargeError as error:
        raise ApiError(413, ErrorCode.PHOTO_TOO_LARGE, str(error)) from error
    except images.InvalidImageError as error:
        raise ApiError(422, ErrorCode.INVALID_PHOTO, str(error)) from error
    except audio.AudioTooLongError as error:
        raise ApiError(422, ErrorCode.AUDIO_TOO_LONG, str(error)) from error
    except audio.InvalidAudioError as error:
        raise ApiError(422, ErrorCode.INVALID_AUDIO, str(error)) from error


def _create_speech_model() -> SpeechModel:
    settings = get_settings()
    if not settings.speech_model_url:
        raise ApiError(503, ErrorCode.SPEECH_NOT_AVAILABLE, "SPEECH_MODEL_URL is not set")
    endpoint = ModelEndpoint(
        settings.speech_model_url, settings.speech_model_api_key, TRANSCRIPTION_TIMEOUT_SECONDS
    )
    return HttpSpeechModel(endpoint, settings.speech_model_name)
