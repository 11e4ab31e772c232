"""Runs the production worker on the Redis at REDIS_URL, with keys of its own."""

import os
import subprocess
import sys
from uuid import uuid4

import pytest
from celery import Celery
from redis import Redis

from tests.support import library
from tests.support.waiting import wait_until

PRINT_SCHEDULED_TASKS = (
    "from carrel.worker import app; app.finalize();"
    "print(*(entry['task'] for entry in app.conf.beat_schedule.values()))"
)


@pytest.fixture
def environment(settings):
    return os.environ | {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }


@pytest.fixture
def send_task(settings, environment):
    queue_name = f"carrel_test_{uuid4().hex}"
    command = [sys.executable, "-m", "celery", "--app", "carrel.worker", "worker"]
    options = ["--pool", "solo", "--queues", queue_name, "--hostname", queue_name]
    isolation_options = ["--without-mingle", "--without-gossip", "--without-heartbeat"]
    with (
        subprocess.Popen([*command, *options, *isolation_options], env=environment) as worker,
        Celery(broker=settings.redis_url, set_as_current=False) as producer,
    ):
        yield lambda task_name: producer.send_task(task_name, queue=queue_name)
        worker.terminate()
    with Redis.from_url(settings.redis_url) as redis:
        redis.delete(queue_name, f"_kombu.binding.{queue_name}")


def test_scheduled_tasks_purge_an_expired_voice_note_and_its_audio(
    client, media_store, backdate_trash, environment, send_task
):
    voice_note = library.create_recorded_voice_note(client, media_store)
    library.delete_item(client, voice_note)
    backdate_trash(days=31)
    task_names = subprocess.check_output(
        [sys.executable, "-c", PRINT_SCHEDULED_TASKS], env=environment, text=True
    ).split()

    for task_name in task_names:
        send_task(task_name)

    wait_until(lambda: not any(media_store.directory.rglob("*.wav")))
    assert library.pull(client)["purgedIds"] == [voice_note["id"]]
