import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

from carrel.errors import CarrelError, UnavailableError
from carrel.settings import SmtpSettings


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str


class MailUnavailableError(UnavailableError):
    code = "mail_unavailable"


class AddressRejectedError(CarrelError):
    status_code = 400
    code = "address_rejected"


class Mailer(Protocol):
    def send(self, mail: Mail) -> None:
        """Deliver mail, or raise MailUnavailableError or AddressRejectedError."""
        ...


class SmtpMailer:
    """Sends over TLS only, to a server whose certificate the system trusts."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        # smtplib's own default context accepts any certificate.
        self._tls_context = ssl.create_default_context()

    def send(self, mail: Mail) -> None:
        settings = self._settings
        try:
            with self._connect() as connection:
                if settings.security == "starttls":
                    connection.starttls(context=self._tls_context)
                if settings.username:
                    connection.login(settings.username, settings.password.get_secret_value())
                connection.send_message(self._build_message(mail))
        except smtplib.SMTPRecipientsRefused as error:
            raise AddressRejectedError("the SMTP server refused the recipient") from error
        except OSError as error:  # The base class of SMTP, TLS and timeout errors.
            raise MailUnavailableError("the SMTP server did not accept the mail") from error

    def _connect(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        timeout = self._settings.timeout_seconds
        if self._settings.security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=timeout, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=timeout)

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender = self._settings.sender
        message = EmailMessage()
        message["From"] = formataddr(("Carrel", sender))
        message["To"] = mail.to
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.text)
        return message
