"""A real SMTP server on loopback, with a certificate from a private authority."""

import socket
import ssl
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from carrel.auth.mailer import Mail

SMTP_USERNAME = "carrel"
SMTP_PASSWORD = "smtp-password"
UNKNOWN_ADDRESS = "unknown@example.com"


class Inbox:
    def __init__(self):
        self.mails = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address == UNKNOWN_ADDRESS:
            return "550 No such mailbox"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        message = message_from_bytes(envelope.content, policy=policy.default)
        [recipient] = envelope.rcpt_tos
        self.mails.append(Mail(recipient, message["Subject"], message.get_content()))
        return "250 OK"


def check_credentials(server, session, envelope, mechanism, credentials):
    is_valid = credentials == (SMTP_USERNAME.encode(), SMTP_PASSWORD.encode())
    return AuthResult(success=is_valid, handled=False)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_smtp_server(authority, *, security="starttls", certified_host="127.0.0.1"):
    """Yield an Inbox that has the server's port. security is starttls, tls or none."""
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(certified_host).configure_cert(context)
    inbox = Inbox()
    inbox.port = find_free_port()
    controller = Controller(
        inbox,
        hostname="127.0.0.1",
        port=inbox.port,
        tls_context=context if security == "starttls" else None,
        ssl_context=context if security == "tls" else None,
        authenticator=check_credentials,
        # aiosmtpd counts only STARTTLS as TLS.
        auth_require_tls=security == "starttls",
        ready_timeout=30,
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
