import re

from carrel.auth.mailer import Mail


class InMemoryMailer:
    """Keeps mail instead of sending it."""

    def __init__(self, *, should_print: bool = False) -> None:
        self.mails: list[Mail] = []
        self._should_print = should_print

    def send(self, mail: Mail) -> None:
        self.mails.append(mail)
        if self._should_print:
            print(f"Mail to {mail.to}: {mail.subject}\n{mail.text}", flush=True)


def extract_code(mail_text: str) -> str:
    code: str = re.findall(r"/auth/link#(\w+)", mail_text)[0]
    return code
