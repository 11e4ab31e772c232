"""Generated audio for the demo's voice notes: one hummed tone for each word of a transcript."""

import io
import math
import struct
import wave
from functools import cache

SAMPLE_RATE = 16_000
SAMPLE_BYTES = 2
WORD_SECONDS = 0.4
SENTENCE_PAUSE_SECONDS = 0.6


@cache
def generate_tone(letter_count: int) -> bytes:
    """Return one word's samples. Longer words are lower and louder, which shapes the waveform."""
    sample_count = int(WORD_SECONDS * SAMPLE_RATE)
    radians_per_sample = math.tau * (330 - 12 * letter_count) / SAMPLE_RATE
    amplitude = 1_500 * min(letter_count, 10)
    samples = (
        amplitude * math.sin(math.pi * index / sample_count) * math.sin(radians_per_sample * index)
        for index in range(sample_count)
    )
    return struct.pack(f"<{sample_count}h", *map(int, samples))


def generate_frames(transcript: str) -> bytes:
    pause = bytes(int(SENTENCE_PAUSE_SECONDS * SAMPLE_RATE) * SAMPLE_BYTES)
    return b"".join(
        generate_tone(len(word)) + (pause if word.endswith((".", "?")) else b"")
        for word in transcript.split()
    )


def get_duration_seconds(transcript: str) -> int:
    return round(len(generate_frames(transcript)) / SAMPLE_BYTES / SAMPLE_RATE)


def generate_wav(transcript: str) -> bytes:
    output = io.BytesIO()
    with wave.open(output, "wb") as file:
        file.setnchannels(1)
        file.setsampwidth(SAMPLE_BYTES)
        file.setframerate(SAMPLE_RATE)
        file.writeframes(generate_frames(transcript))
    return output.getvalue()
