"""Reads a printed photo with Tesseract, instead of a vision model."""

import os
import re
from collections import Counter
from io import BytesIO
from itertools import groupby
from statistics import mean
from typing import NamedTuple

import pytesseract
from PIL import Image, ImageOps

FIRST_PASS_EDGE = 1024
# Tesseract reads best at these heights in pixels; in a close-up it takes "x" for "Xx".
TEXT_HEIGHTS = (17, 21, 26)
MAX_SCALE = 2
# Unstretched, Tesseract merges narrow neighbours and reads "11" as "1".
WIDTH_STRETCH = 1.25
MIN_CONFIDENCE = 50
# Tesseract takes over a minute on a noisy photo.
TIMEOUT_SECONDS = 10

# Tesseract's threads slow it down tenfold on a busy machine.
os.environ["OMP_THREAD_LIMIT"] = "1"


class _Recognition(NamedTuple):
    confidence: float = 0
    text: str = ""
    text_height: float = 0


def read_photo_text(image_bytes: bytes) -> str:
    """Return the printed text of a photo, or an empty string if none is legible."""
    photo = ImageOps.grayscale(Image.open(BytesIO(image_bytes)))
    text_height = _recognize_text(photo, min(1, FIRST_PASS_EDGE / max(photo.size))).text_height
    if not text_height:
        return ""
    readings = [
        _recognize_text(photo, min(MAX_SCALE, height / text_height)) for height in TEXT_HEIGHTS
    ]
    votes = Counter(reading.text.replace(" ", "") for reading in readings)
    best = max(readings, key=lambda item: (votes[item.text.replace(" ", "")], item.confidence))
    is_reliable = max(votes.values()) > 1 or best.confidence >= MIN_CONFIDENCE
    is_legible = is_reliable and re.search(r"\w", best.text)
    return re.sub("[-—–]+", "-", best.text) if is_legible else ""


def _recognize_text(photo: Image.Image, scale: float) -> _Recognition:
    """The result's `text_height` is in pixels of the unscaled `photo`."""
    size = max(1, round(photo.width * scale * WIDTH_STRETCH)), max(1, round(photo.height * scale))
    try:
        table = pytesseract.image_to_data(
            photo.resize(size), config="--psm 6", output_type="dict", timeout=TIMEOUT_SECONDS
        )
    except RuntimeError:
        return _Recognition()
    rows = [index for index, word in enumerate(table["text"]) if word.strip()]
    if not rows:
        return _Recognition()
    line_groups = groupby(rows, key=lambda row: (table["par_num"][row], table["line_num"][row]))
    lines = [list(line) for _, line in line_groups]
    return _Recognition(
        confidence=mean(table["conf"][row] for row in rows),
        text="\n".join(" ".join(table["text"][row] for row in line) for line in lines),
        text_height=mean(max(table["height"][row] for row in line) for line in lines) / scale,
    )
