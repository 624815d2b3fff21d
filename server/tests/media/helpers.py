"""Builds image and audio files, and uploads them."""

import json
import wave
from array import array
from io import BytesIO
from pathlib import Path
from random import Random

import av
from PIL import Image
from pillow_heif import register_heif_opener
from werkzeug import Response

SAMPLE_RATE = 16_000
# espeak-ng saying "thank you".
SPEECH_PATH = Path(__file__).parent / "thank_you.wav"

register_heif_opener()


def upload_file(client, content, path="/attachments", mime_type="application/octet-stream"):
    return client.post(path, data={"file": (BytesIO(content), "upload", mime_type)})


def upload_photo(client):
    """Upload a small photo and return its attachment id."""
    return upload_file(client, encode_image(Image.new("RGB", (40, 30)))).json["id"]


def create_json_response(body, status=200):
    return Response(json.dumps(body), status, mimetype="application/json")


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_silence(seconds):
    return [0] * round(seconds * SAMPLE_RATE)


def create_noise(seconds, amplitude, smoothing=0.0):
    """White noise; a `smoothing` near 1 leaves the low rumble of a fan."""
    random = Random(0)
    value, samples = 0.0, []
    for _ in range(round(seconds * SAMPLE_RATE)):
        value = smoothing * value + (1 - smoothing**2) ** 0.5 * random.gauss(0, amplitude)
        samples.append(round(value))
    return samples


def create_speech(seconds=3, volume=1.0):
    """The spoken words between two silences."""
    with wave.open(str(SPEECH_PATH)) as reader:
        words = [round(sample * volume) for sample in array("h", reader.readframes(-1))]
    return (create_silence(0.5) + words + create_silence(seconds))[: seconds * SAMPLE_RATE]


def encode_m4a(samples, sample_rate=SAMPLE_RATE):
    frame = av.AudioFrame(format="s16", layout="mono", samples=len(samples))
    frame.planes[0].update(array("h", samples).tobytes())
    frame.sample_rate = sample_rate
    output = BytesIO()
    with av.open(output, "w", format="ipod") as container:
        # At its default bit rate, FFmpeg's encoder never finishes with 16 kHz noise.
        stream = container.add_stream("aac", rate=sample_rate, layout="mono", bit_rate=32_000)
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()
