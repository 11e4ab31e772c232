from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from carrel.accounts.router import router as accounts_router
from carrel.ask.router import router as ask_router
from carrel.auth.router import router as auth_router
from carrel.billing.router import router as billing_router
from carrel.database import create_database_engine, create_session_factory
from carrel.errors import add_error_handlers
from carrel.export.router import router as export_router
from carrel.health import router as health_router
from carrel.limits import MAX_JSON_BODY_BYTES
from carrel.media.router import router as media_router
from carrel.middleware import RequestLogMiddleware
from carrel.purge.router import router as purge_router
from carrel.runtime import tune_interpreter
from carrel.schemas import ErrorBody
from carrel.search.router import router as search_router
from carrel.services import Services
from carrel.settings import Settings
from carrel.sync.router import push_router
from carrel.sync.router import router as sync_router

ROUTERS = (
    accounts_router,
    ask_router,
    auth_router,
    billing_router,
    export_router,
    health_router,
    media_router,
    purge_router,
    search_router,
    push_router,
    sync_router,
)


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorBody, "description": "The request was refused"},
    "5XX": {"model": ErrorBody, "description": "The server or one of its dependencies failed"},
}


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def close_database_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.engine.dispose()


def create_api() -> FastAPI:
    """Create the routes alone, which is enough for the OpenAPI document."""
    app = FastAPI(
        title="Carrel API",
        generate_unique_id_function=get_operation_id,
        lifespan=close_database_on_shutdown,
        # The documentation pages load scripts from a CDN.
        docs=None,
    )
    add_error_handlers(app)
    for router in ROUTERS:
        # A route's own max_body_size overrides this. At app level a 413 would lack CORS headers.
        app.include_router(router, responses=ERROR_RESPONSES, max_body_size=MAX_JSON_BODY_BYTES)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    tune_interpreter()
    app = create_api()
    app.state.settings = settings
    app.state.services = services
    app.state.engine = create_database_engine(settings.database_url)
    app.state.session_factory = create_session_factory(app.state.engine)
    app.add_middleware(RequestLogMiddleware)
    # Added last, and so outermost: a 500 needs CORS headers too.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_origin_regex=settings.cors_origin_regex,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Retry-After", "X-Request-Id"],
    )
    return app
