"""The Celery entry point: `celery -A carrel.worker worker`, and one `celery -A carrel.worker beat`.

Every task finds its work in PostgreSQL or on disk, so a lost or repeated message is harmless.
"""

from functools import cache

from celery import Celery, signals
from celery.schedules import crontab
from sqlalchemy.orm import Session, sessionmaker

from carrel.auth import cleanup
from carrel.database import create_database_engine, create_session_factory
from carrel.logs import configure_logging
from carrel.media.store import MediaStore
from carrel.purge import audio, trash
from carrel.settings import Settings, load_settings

settings = load_settings(Settings)

app = Celery("carrel", broker=settings.redis_url)
app.conf.update(task_ignore_result=True, broker_connection_max_retries=None)


@signals.setup_logging.connect
def set_up_logging(**_: object) -> None:
    configure_logging()


# Created on first use, so that forked worker processes share no connection.
@cache
def get_session_factory() -> sessionmaker[Session]:
    return create_session_factory(create_database_engine(settings.database_url))


@app.task
def purge_expired_items() -> None:
    trash.purge_expired_items(get_session_factory())


@app.task
def remove_pending_audio() -> None:
    with get_session_factory().begin() as db_session:
        audio.remove_pending_audio(db_session, media_store=MediaStore(settings.media_directory))


@app.task
def remove_abandoned_uploads() -> None:
    MediaStore(settings.media_directory).delete_abandoned_files()


@app.task
def delete_expired_auth_records() -> None:
    with get_session_factory().begin() as db_session:
        cleanup.delete_expired_auth_records(db_session)


app.add_periodic_task(crontab(minute="0"), purge_expired_items.s())
app.add_periodic_task(crontab(minute="*/5"), remove_pending_audio.s())
app.add_periodic_task(crontab(minute="15"), remove_abandoned_uploads.s())
app.add_periodic_task(crontab(minute="30"), delete_expired_auth_records.s())
