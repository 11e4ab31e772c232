"""Writes a ZIP archive as a stream of chunks."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime
from stat import S_IFREG
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

CHUNK_BYTES = 256 * 1024
EARLIEST_ZIP_TIME = (1980, 1, 1, 0, 0, 0)
FILE_ATTRIBUTES = (S_IFREG | 0o644) << 16


@dataclass(frozen=True)
class ArchiveFile:
    path: str
    modified_at: datetime
    chunks: Iterable[bytes]
    # A file's header precedes its content, and must say whether it can pass 2 GB.
    is_unbounded: bool = False


class ChunkBuffer(bytearray):
    """A file that cannot seek, which makes ZipFile write each byte once and in order."""

    def write(self, data: bytes) -> int:
        self.extend(data)
        return len(data)

    def flush(self) -> None:
        pass

    def close(self) -> None:
        pass

    def take_chunk(self) -> bytes:
        chunk = bytes(self)
        self.clear()
        return chunk


def stream_zip(files: Iterable[ArchiveFile]) -> Iterator[bytes]:
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w") as archive:
        for file in files:
            info = ZipInfo(file.path, max(file.modified_at.timetuple()[:6], EARLIEST_ZIP_TIME))
            info.compress_type = ZIP_DEFLATED
            info.external_attr = FILE_ATTRIBUTES
            with archive.open(info, "w", force_zip64=file.is_unbounded) as entry:
                for chunk in file.chunks:
                    entry.write(chunk)
                    if len(buffer) >= CHUNK_BYTES:
                        yield buffer.take_chunk()
    yield buffer.take_chunk()
