"""The interface of a speech model, and its client for OpenAI-compatible transcription."""

import re
from dataclasses import dataclass
from typing import Protocol

from pydantic import BaseModel

from lemma.inference.cancellation import Cancellation
from lemma.inference.http import ModelEndpoint
from lemma.inference.json_reply import request_json_reply
from lemma.text import collapse_whitespace, remove_control_characters

_NON_SPEECH_MARKER = re.compile(r"\[\s*(BLANK_AUDIO|SILENCE|MUSIC|NOISE)\s*\]", re.IGNORECASE)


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
        transcription = request_json_reply(
            self.endpoint,
            "audio/transcriptions",
            _Transcription,
            Cancellation(),
            data={"model": self.model_name, "response_format": "json"},
            files={"file": ("recording.wav", wav, "audio/wav")},
        )
        text = _NON_SPEECH_MARKER.sub(" ", remove_control_characters(transcription.text))
        return collapse_whitespace(text)
