"""The interface of a speech model, and its client for OpenAI-compatible transcription."""

import re
from dataclasses import dataclass
from typing import Protocol

import httpx
from pydantic import BaseModel

from lemma.errors import ErrorCode
from lemma.inference.endpoint import CONNECT_TIMEOUT_SECONDS, ModelEndpoint
from lemma.inference.errors import InferenceError
from lemma.inference.json_reply import parse_json_reply
from lemma.text import collapse_whitespace, remove_control_characters

_PATH = "audio/transcriptions"
_NON_SPEECH_MARKER = re.compile(r"\[\s*(BLANK_AUDIO|SILENCE|MUSIC|NOISE)\s*\]", re.IGNORECASE)

# This call runs in a web process, where httpx yields to gevent and `open_model_response` would not.
_client = httpx.Client(limits=httpx.Limits(max_connections=None, max_keepalive_connections=0))


class SpeechModel(Protocol):
    def transcribe_audio(self, wav: bytes) -> str:
        """Return the spoken words, which may be none. Raises `InferenceError`."""


class _Transcription(BaseModel):
    text: str


@dataclass(frozen=True)
class HttpSpeechModel:
    endpoint: ModelEndpoint
    model_name: str

    def transcribe_audio(self, wav: bytes) -> str:
        response = self._send_audio(wav)
        reply = parse_json_reply(_PATH, response.status_code, response.content, _Transcription)
        text = _NON_SPEECH_MARKER.sub(" ", remove_control_characters(reply.text))
        return collapse_whitespace(text)

    def _send_audio(self, wav: bytes) -> httpx.Response:
        endpoint = self.endpoint
        try:
            return _client.post(
                endpoint.format_url(_PATH),
                headers=endpoint.headers,
                timeout=httpx.Timeout(endpoint.timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS),
                data={"model": self.model_name, "response_format": "json"},
                files={"file": ("recording.wav", wav, "audio/wav")},
            )
        except httpx.HTTPError as error:
            is_timeout = isinstance(error, httpx.ReadTimeout)
            code = ErrorCode.MODEL_TIMEOUT if is_timeout else ErrorCode.MODEL_UNAVAILABLE
            raise InferenceError(code, f"{_PATH} failed with {type(error).__name__}") from error
