from fastapi import FastAPI

from carrel.app import create_app
from carrel.auth.apple_sign_in import create_apple_keys
from carrel.services import Services
from carrel.settings import Settings
from dev.server.apple import APPLE_CLIENT_ID, StandInApple
from dev.server.language_model import QuotingLanguageModel
from dev.server.mailer import InMemoryMailer
from dev.server.purchase_verifier import DevPurchaseVerifier
from dev.server.router import create_dev_router


def create_dev_app(settings: Settings, *, is_interactive: bool) -> FastAPI:
    """Create the API with stand-ins. If is_interactive, mail is printed and answers are paced."""
    apple = StandInApple()
    language_model = QuotingLanguageModel(token_delay_seconds=0.02 if is_interactive else 0)
    mailer = InMemoryMailer(should_print=is_interactive)
    # A development build on a phone gets real tokens, for the bundle id in APPLE_CLIENT_ID.
    uses_real_apple = settings.apple_client_id != APPLE_CLIENT_ID
    services = Services(
        apple_keys=create_apple_keys(settings) if uses_real_apple else apple,
        language_model=language_model,
        mailer=mailer,
        purchase_verifier=DevPurchaseVerifier(),
    )
    app = create_app(settings, services)
    app.include_router(create_dev_router(apple=apple, language_model=language_model, mailer=mailer))
    return app
