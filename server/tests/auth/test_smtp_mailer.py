import socket

import pytest
import trustme

from carrel.auth.mailer import AddressRejectedError, Mail, MailUnavailableError, SmtpMailer
from carrel.settings import SmtpSettings
from tests.support.smtp import SMTP_PASSWORD, SMTP_USERNAME, UNKNOWN_ADDRESS, run_smtp_server

MAIL = Mail(to="reader@example.com", subject="Sign in", text="Your code")


@pytest.fixture
def authority(monkeypatch):
    """A certificate authority that this process trusts."""
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield authority


def create_mailer(port, **values):
    defaults = {
        "sender": "carrel@example.com",
        "username": SMTP_USERNAME,
        "password": SMTP_PASSWORD,
    }
    return SmtpMailer(SmtpSettings(host="127.0.0.1", port=port, **defaults | values))


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_mail_is_delivered_over_tls(authority, security):
    with run_smtp_server(authority, security=security) as inbox:
        create_mailer(inbox.port, security=security).send(MAIL)

    assert inbox.mails == [Mail(to=MAIL.to, subject=MAIL.subject, text="Your code\r\n")]


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_is_refused(authority, security):
    with (
        run_smtp_server(trustme.CA(), security=security) as inbox,
        pytest.raises(MailUnavailableError),
    ):
        create_mailer(inbox.port, security=security).send(MAIL)


def test_certificate_for_another_host_is_refused(authority):
    with (
        run_smtp_server(authority, certified_host="mail.example.com") as inbox,
        pytest.raises(MailUnavailableError),
    ):
        create_mailer(inbox.port).send(MAIL)


def test_server_without_tls_is_refused(authority):
    with run_smtp_server(authority, security="none") as inbox, pytest.raises(MailUnavailableError):
        create_mailer(inbox.port).send(MAIL)


def test_wrong_password_is_reported_as_unavailable(authority):
    with run_smtp_server(authority) as inbox, pytest.raises(MailUnavailableError):
        create_mailer(inbox.port, password="wrong").send(MAIL)


def test_unknown_mailbox_is_reported_as_a_rejected_address(authority):
    with run_smtp_server(authority) as inbox, pytest.raises(AddressRejectedError):
        create_mailer(inbox.port).send(Mail(to=UNKNOWN_ADDRESS, subject="Sign in", text="Code"))


def test_silent_server_times_out():
    with socket.create_server(("127.0.0.1", 0)) as listener, pytest.raises(MailUnavailableError):
        create_mailer(listener.getsockname()[1], timeout_seconds=0.05).send(MAIL)
