import io
import os
import wave
from uuid import uuid4

import anyio
import httpx2
import pytest

from carrel.database import MAX_CONCURRENT_REQUEST_SESSIONS
from carrel.limits import MAX_RECORDING_BYTES
from carrel.media.store import MediaStore
from tests.support.library import create_voice_note, pull, purge_item

MULTIPART_TYPE = "multipart/form-data; boundary=boundary"
PART_START = (
    b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="note.wav"\r\n\r\n'
)
PART_END = b"\r\n--boundary--\r\n"


def create_wav(*, frame_count=16_000):
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as writer:
        writer.setparams((1, 2, 16_000, 0, "NONE", ""))
        writer.writeframes(b"\x01\x02" * frame_count)
    return buffer.getvalue()


WAV = create_wav()


@pytest.fixture
def note_id(client):
    return create_voice_note(client)["id"]


@pytest.fixture
def list_files(settings):
    return lambda: [path for path in settings.media_directory.rglob("*") if path.is_file()]


@pytest.fixture
def stream_upload(app, client, note_id):
    """Return an async function that sends chunks one by one, as the route asks for them."""

    async def upload(chunks, *, authorization=client.headers["Authorization"]):
        headers = {"Authorization": authorization, "Content-Type": MULTIPART_TYPE}
        async with httpx2.AsyncClient(transport=httpx2.ASGITransport(app)) as async_client:
            url = f"http://testserver/media/{note_id}"
            return await async_client.put(url, content=chunks, headers=headers)

    return upload


def put_audio(client, audio_key, content=WAV, **options):
    files = {"file": ("note.wav", content, "audio/wav")}
    return client.put(f"/media/{audio_key}", files=files, **options)


def test_uploaded_recording_downloads_unchanged(client, note_id):
    put_audio(client, note_id)

    response = client.get(f"/media/{note_id}")

    assert (response.headers["content-type"], response.content) == ("audio/wav", WAV)


def test_download_supports_a_byte_range(client, note_id):
    put_audio(client, note_id)

    response = client.get(f"/media/{note_id}", headers={"Range": "bytes=8-11"})

    assert (response.status_code, response.content) == (206, b"WAVE")


def test_finished_upload_reaches_other_devices_by_pull(client, note_id):
    cursor = pull(client)["cursor"]

    put_audio(client, note_id)

    [item] = pull(client, since=cursor)["items"]
    assert (item["audioKey"], item["uploadState"]) == (note_id, "uploaded")


def test_purge_deletes_the_recording(client, note_id, list_files):
    put_audio(client, note_id)

    purge_item(client, {"id": note_id})

    assert list_files() == []


def test_repeated_upload_leaves_one_file(client, note_id, list_files):
    put_audio(client, note_id)

    response = put_audio(client, note_id)

    assert (response.status_code, len(list_files())) == (204, 1)


def test_download_before_an_upload_is_not_found(client, note_id):
    assert client.get(f"/media/{note_id}").json()["code"] == "not_found"


def test_upload_to_another_users_key_is_not_found(other_client, note_id, list_files):
    response = put_audio(other_client, note_id)

    assert (response.status_code, list_files()) == (404, [])


def test_download_of_another_users_key_is_not_found(client, other_client, note_id):
    put_audio(client, note_id)

    assert other_client.get(f"/media/{note_id}").status_code == 404


@pytest.mark.parametrize("method", ["PUT", "GET"])
def test_extension_token_is_forbidden(extension_client, note_id, method):
    assert extension_client.request(method, f"/media/{note_id}").status_code == 403


@pytest.mark.parametrize(
    ("key_template", "expected_status"), [("..%2F{}", 404), ("..%5C{}", 422), ("{}.wav", 422)]
)
def test_path_in_the_key_is_refused(client, note_id, list_files, key_template, expected_status):
    response = put_audio(client, key_template.format(note_id))

    assert (response.status_code, list_files()) == (expected_status, [])


@pytest.mark.parametrize("content", [b"", b"<html><body>not audio</body></html>"])
def test_content_that_is_not_wav_is_refused(client, note_id, list_files, content):
    response = put_audio(client, note_id, content)

    assert (response.json()["code"], list_files()) == ("unsupported_audio", [])


def test_oversized_body_is_refused(client, note_id, list_files):
    response = put_audio(client, note_id, headers={"Content-Length": str(MAX_RECORDING_BYTES + 1)})

    assert (response.status_code, list_files()) == (413, [])


def test_recording_larger_than_a_json_body_is_accepted(client, note_id):
    assert put_audio(client, note_id, create_wav(frame_count=2_000_000)).status_code == 204


def test_body_that_ends_inside_the_file_part_is_refused(client, note_id, list_files):
    response = client.put(
        f"/media/{note_id}",
        content=PART_START + WAV[:1000],
        headers={"Content-Type": MULTIPART_TYPE},
    )

    assert (response.json()["code"], list_files()) == ("incomplete_upload", [])


def test_truncated_upload_keeps_the_stored_recording(client, note_id):
    put_audio(client, note_id)

    put_audio(client, note_id, WAV[:1000])

    assert client.get(f"/media/{note_id}").content == WAV


def test_disconnect_during_an_upload_leaves_no_file(app, client, note_id, list_files):
    headers = {"authorization": client.headers["Authorization"], "content-type": MULTIPART_TYPE}
    scope = {
        "type": "http",
        "method": "PUT",
        "path": f"/media/{note_id}",
        "query_string": b"",
        "headers": [(name.encode(), value.encode()) for name, value in headers.items()],
    }
    received = [
        {"type": "http.request", "body": PART_START + WAV[:1000], "more_body": True},
        {"type": "http.disconnect"},
    ]

    async def receive():
        return received.pop(0)

    async def send(message):
        pass

    client.portal.call(app, scope, receive, send)

    assert (received, list_files()) == ([], [])


def test_upload_without_a_token_is_refused_before_its_body_is_read(client, stream_upload):
    read_chunks = []

    async def generate_body():
        read_chunks.append(PART_START)
        yield PART_START + WAV + PART_END

    response = client.portal.call(lambda: stream_upload(generate_body(), authorization=""))

    assert (response.status_code, read_chunks) == (401, [])


def test_upload_that_races_a_purge_leaves_no_file(client, note_id, stream_upload, list_files):
    async def generate_body():
        yield PART_START + WAV
        await anyio.to_thread.run_sync(purge_item, client, {"id": note_id})
        yield PART_END

    response = client.portal.call(stream_upload, generate_body())

    assert (response.status_code, list_files()) == (404, [])


def test_slow_uploads_hold_no_database_session(client, stream_upload):
    upload_count = MAX_CONCURRENT_REQUEST_SESSIONS + 1
    started_uploads = []

    async def generate_body(all_started):
        started_uploads.append(True)
        if len(started_uploads) == upload_count:
            all_started.set()
        await all_started.wait()
        yield PART_START + WAV + PART_END

    async def run_uploads():
        all_started = anyio.Event()
        with anyio.move_on_after(30):
            async with anyio.create_task_group() as task_group:
                for _ in range(upload_count):
                    task_group.start_soon(stream_upload, generate_body(all_started))

    client.portal.call(run_uploads)

    assert len(started_uploads) == upload_count


def test_delete_removes_only_the_notes_recording(tmp_path):
    store, user_id, deleted_id, kept_id = MediaStore(tmp_path), uuid4(), uuid4(), uuid4()
    store.write_recording(WAV, user_id=user_id, note_id=deleted_id)
    store.write_recording(WAV, user_id=user_id, note_id=kept_id)

    store.delete(user_id=user_id, note_id=deleted_id)

    assert [path.stem for path in tmp_path.rglob("*.*")] == [str(kept_id)]


def test_only_old_staged_files_count_as_abandoned(tmp_path):
    user_directory = tmp_path / str(uuid4())
    user_directory.mkdir()
    for name in ("new.part", "old.part", "old.wav"):
        (user_directory / name).touch()
    for path in user_directory.glob("old.*"):
        os.utime(path, (0, 0))

    MediaStore(tmp_path).delete_abandoned_files()

    assert sorted(path.name for path in user_directory.iterdir()) == ["new.part", "old.wav"]


def test_delete_user_keeps_other_users_recordings(tmp_path):
    store, deleted_user_id, kept_user_id = MediaStore(tmp_path), uuid4(), uuid4()
    store.write_recording(WAV, user_id=deleted_user_id, note_id=uuid4())
    store.write_recording(WAV, user_id=kept_user_id, note_id=uuid4())

    store.delete_user(user_id=deleted_user_id)

    assert [path.name for path in tmp_path.iterdir()] == [str(kept_user_id)]
