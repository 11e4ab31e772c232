"""The production entry: `uvicorn carrel.main:app`."""

from carrel.app import create_app
from carrel.ask.openai_compatible import create_language_model
from carrel.auth.apple_sign_in import create_apple_keys
from carrel.auth.mailer import SmtpMailer
from carrel.billing.receipts import NoStorePurchaseVerifier
from carrel.logs import configure_logging
from carrel.services import Services
from carrel.settings import Settings, SmtpSettings, load_settings

configure_logging()
settings = load_settings(Settings)
services = Services(
    apple_keys=create_apple_keys(settings),
    language_model=create_language_model(settings),
    mailer=SmtpMailer(load_settings(SmtpSettings)),
    purchase_verifier=NoStorePurchaseVerifier(),
)
app = create_app(settings, services)
