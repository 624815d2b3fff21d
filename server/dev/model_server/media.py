"""The stand-in's speech, image and moderation endpoints."""

import re
import wave
from base64 import b64encode
from io import BytesIO
from typing import Any

from flask import Blueprint, request

from dev.model_server.sample_images import draw_sample_image

SAMPLE_TRANSCRIPT = (
    "Sample transcript of {seconds} seconds of speech: why does a longer pendulum swing slower?"
)
FLAGGED_WORDS = re.compile(r"\b(forbidden|gore|nude)\b", re.IGNORECASE)

blueprint = Blueprint("media", __name__, url_prefix="/v1")


@blueprint.post("/audio/transcriptions")
def create_transcription() -> dict[str, Any]:
    """Accept only WAV, like the strictest real servers."""
    with wave.open(request.files["file"].stream, "rb") as recording:
        seconds = round(recording.getnframes() / recording.getframerate())
    return {"text": SAMPLE_TRANSCRIPT.format(seconds=seconds)}


@blueprint.post("/images/generations")
def create_image() -> dict[str, Any]:
    body = request.get_json()
    width, height = map(int, body["size"].split("x"))
    output = BytesIO()
    draw_sample_image(body["prompt"], width, height).save(output, "PNG", compress_level=1)
    return {"data": [{"b64_json": b64encode(output.getvalue()).decode()}]}


@blueprint.post("/moderations")
def create_moderation() -> dict[str, Any]:
    return {"results": [{"flagged": FLAGGED_WORDS.search(request.get_json()["input"]) is not None}]}
