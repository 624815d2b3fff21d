"""The stand-in's speech, image and moderation endpoints, and its reading of printed photos."""

import os
import re
import wave
from base64 import b64encode
from io import BytesIO
from itertools import groupby
from statistics import mean
from typing import Any

import pytesseract
from flask import Blueprint, request
from PIL import Image, ImageOps

from dev.model_server.media_pictures import draw_sample_picture

SAMPLE_TRANSCRIPT = (
    "Sample transcript of {seconds} seconds of speech: why does a longer pendulum swing slower?"
)
FLAGGED_WORDS = re.compile(r"\b(forbidden|gore|nude)\b", re.IGNORECASE)
# Tesseract misreads very large letters, as in a close-up of one equation.
OCR_MAX_EDGES = (500, 1000, 2048)
MIN_OCR_CONFIDENCE = 50
# Tesseract takes over a minute on a noisy photo.
OCR_TIMEOUT_SECONDS = 6

# Tesseract's threads slow it down tenfold on a busy machine.
os.environ["OMP_THREAD_LIMIT"] = "1"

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
    draw_sample_picture(body["prompt"], width, height).save(output, "PNG", compress_level=1)
    return {"data": [{"b64_json": b64encode(output.getvalue()).decode()}]}


@blueprint.post("/moderations")
def create_moderation() -> dict[str, Any]:
    return {"results": [{"flagged": FLAGGED_WORDS.search(request.get_json()["input"]) is not None}]}


def read_photo_text(image_bytes: bytes) -> str:
    """Return the printed text of a photo, or an empty string if none is legible."""
    photo = ImageOps.grayscale(Image.open(BytesIO(image_bytes)))
    confidence, text = max(_recognize_text(photo, max_edge) for max_edge in OCR_MAX_EDGES)
    return re.sub("[—–]+-?", "-", text) if confidence >= MIN_OCR_CONFIDENCE else ""


def _recognize_text(photo: Image.Image, max_edge: int) -> tuple[float, str]:
    """Return Tesseract's mean confidence, from 0 to 100, and the text."""
    scaled_photo = photo.copy()
    scaled_photo.thumbnail((max_edge, max_edge))
    try:
        table = pytesseract.image_to_data(
            scaled_photo, config="--psm 6", output_type="dict", timeout=OCR_TIMEOUT_SECONDS
        )
    except RuntimeError:
        return 0, ""
    rows = [index for index, word in enumerate(table["text"]) if word.strip()]
    if not rows:
        return 0, ""
    lines = groupby(rows, key=lambda row: (table["par_num"][row], table["line_num"][row]))
    text = "\n".join(" ".join(table["text"][row] for row in line) for _, line in lines)
    return mean(table["conf"][row] for row in rows), text
