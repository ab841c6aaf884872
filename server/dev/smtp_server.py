"""A loopback SMTP server that keeps and prints every message."""

from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

START_TIMEOUT_SEC = 60


def read_plain_text(message: EmailMessage) -> str:
    body = message.get_body(preferencelist=["plain"])
    return str(body.get_content()) if body else ""


class Mailbox:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self.messages.append(message)
        print(
            f"Mail to {message['To']}: {message['Subject']}\n{read_plain_text(message)}", flush=True
        )
        return "250 OK"


@contextmanager
def run_smtp_server(mailbox: Mailbox, port: int) -> Iterator[None]:
    controller = Controller(
        mailbox,
        hostname="127.0.0.1",
        port=port,
        server_hostname="localhost",
        ready_timeout=START_TIMEOUT_SEC,
    )
    controller.start()
    try:
        yield
    finally:
        controller.stop()
