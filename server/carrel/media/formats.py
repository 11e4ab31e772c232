"""The audio formats that the app records."""

from dataclasses import dataclass

SIGNATURE_LENGTH = 12


@dataclass(frozen=True)
class AudioFormat:
    extension: str
    media_type: str


WAV = AudioFormat(extension="wav", media_type="audio/wav")
ADTS_AAC = AudioFormat(extension="aac", media_type="audio/aac")
AUDIO_FORMATS = (WAV, ADTS_AAC)


def detect_audio_format(signature: bytes) -> AudioFormat | None:
    """Return the format of a file that starts with signature, or None for any other content."""
    if len(signature) < SIGNATURE_LENGTH:
        return None
    if signature[:4] == b"RIFF" and signature[8:12] == b"WAVE":
        return WAV
    # An ADTS frame starts with 12 set bits, a version bit and two zero layer bits.
    if signature[0] == 0xFF and signature[1] & 0xF6 == 0xF0:
        return ADTS_AAC
    return None
