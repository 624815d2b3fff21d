"""Detects speech in a recording, because speech models invent words for silence and noise."""

import math
from array import array
from itertools import groupby

from webrtcvad import Vad

from lemma.media.audio import BYTES_PER_SAMPLE, SAMPLE_RATE

FRAME_MILLISECONDS = 30
FRAME_BYTES = SAMPLE_RATE * FRAME_MILLISECONDS // 1000 * BYTES_PER_SAMPLE
VAD_AGGRESSIVENESS = 2
# The gain of a difference with this lag peaks near 1.3 kHz.
LAG_SAMPLES = 6
MIN_AUDIBLE_LEVEL = 5
NOISE_FLOOR_QUANTILE = 0.1
MIN_SPEECH_TO_NOISE_RATIO = 1.6
# About one syllable; a tap on the phone is shorter.
MIN_CONSECUTIVE_FRAMES = 4


def contains_speech(pcm: bytes) -> bool:
    """WebRTC's detector accepts loud steady noise, so speech must also exceed the noise floor."""
    offsets = range(0, len(pcm) - FRAME_BYTES + 1, FRAME_BYTES)
    frames = [pcm[offset : offset + FRAME_BYTES] for offset in offsets]
    levels = [_measure_level(frame) for frame in frames]
    audible_levels = sorted(level for level in levels if level >= MIN_AUDIBLE_LEVEL)
    if not audible_levels:
        return False
    noise_floor = audible_levels[int(len(audible_levels) * NOISE_FLOOR_QUANTILE)]
    detector = Vad(VAD_AGGRESSIVENESS)
    speech_flags = [
        detector.is_speech(frame, SAMPLE_RATE) and level > noise_floor * MIN_SPEECH_TO_NOISE_RATIO
        for frame, level in zip(frames, levels, strict=True)
    ]
    return any(
        is_speech and len(list(run)) >= MIN_CONSECUTIVE_FRAMES
        for is_speech, run in groupby(speech_flags)
    )


def _measure_level(frame: bytes) -> float:
    """Return the RMS of a lagged difference, which passes speech and attenuates rumble."""
    samples = array("h", frame)
    return math.dist(samples[LAG_SAMPLES:], samples[:-LAG_SAMPLES]) / math.sqrt(len(samples))
