"""Decodes an untrusted recording to 16 kHz mono PCM, the format that all speech servers accept."""

import wave
from io import BytesIO

SAMPLE_RATE = 16_000
BYTES_PER_SAMPLE = 2
MAX_DURATION_SECONDS = 120
# The app's timer stops the recorder slightly late, and AAC adds padding.
DURATION_TOLERANCE_SECONDS = 2

_MP4_AUDIO_BRANDS = (b"M4A ", b"mp41", b"mp42", b"isom")


class InvalidAudioError(Exception):
    pass


class AudioTooLongError(InvalidAudioError):
    pass


def is_m4a(content: bytes) -> bool:
    """HEIC uses the same container; only the brand in the header differs."""
    return content[4:8] == b"ftyp" and content[8:12] in _MP4_AUDIO_BRANDS


def decode_audio(content: bytes) -> bytes:
    """Return the samples of an m4a or WAV file. The duration in its header is not trusted."""
    # Imported on first use, so that processes that decode no audio do not hold FFmpeg in memory.
    import av

    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    pcm = bytearray()
    try:
        # Other demuxers, such as those of playlists, open the paths and URLs that a file names.
        with av.open(BytesIO(content), "r", options={"format_whitelist": "m4a,wav"}) as container:
            if not container.streams.audio:
                raise InvalidAudioError("file has no audio stream")
            for frame in container.decode(container.streams.audio[0]):
                for chunk in resampler.resample(frame):
                    pcm += bytes(chunk.planes[0])[: chunk.samples * BYTES_PER_SAMPLE]
                if get_duration_seconds(pcm) > MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS:
                    raise AudioTooLongError(f"duration exceeds {MAX_DURATION_SECONDS} seconds")
    except (av.FFmpegError, ValueError) as error:
        raise InvalidAudioError("file is not an intact m4a or WAV recording") from error
    return bytes(pcm)


def get_duration_seconds(pcm: bytes | bytearray) -> float:
    return len(pcm) / (SAMPLE_RATE * BYTES_PER_SAMPLE)


def encode_wav(pcm: bytes) -> bytes:
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(BYTES_PER_SAMPLE)
        writer.setframerate(SAMPLE_RATE)
        writer.writeframes(pcm)
    return output.getvalue()
