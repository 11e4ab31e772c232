from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from carrel.accounts.router import router as accounts_router
from carrel.ask.router import router as ask_router
from carrel.auth.router import router as auth_router
from carrel.billing.router import router as billing_router
from carrel.database import create_database_engine, create_session_factory
from carrel.errors import add_error_handlers
from carrel.export.router import router as export_router
from carrel.media.router import router as media_router
from carrel.purge.router import router as purge_router
from carrel.search.router import router as search_router
from carrel.services import Services
from carrel.settings import Settings
from carrel.sync.router import router as sync_router

ROUTERS = (
    accounts_router,
    ask_router,
    auth_router,
    billing_router,
    export_router,
    media_router,
    purge_router,
    search_router,
    sync_router,
)


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = FastAPI(title="Carrel API", generate_unique_id_function=get_operation_id)
    app.state.settings = settings
    app.state.services = services
    app.state.session_factory = create_session_factory(
        create_database_engine(settings.database_url)
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
