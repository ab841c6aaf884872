from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from mileward.config import Settings

SMTP_TIMEOUT_SEC = 15
IMPLICIT_TLS_PORT = 465


class Mailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_message(self, message: EmailMessage) -> None:
        """Add the From, Date and Message-ID headers to `message` and send it by SMTP."""
        settings = self._settings
        sender_domain = parseaddr(settings.smtp_sender)[1].rpartition("@")[2]
        message["From"] = settings.smtp_sender
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_domain)
        uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=uses_implicit_tls,
            start_tls=settings.smtp_starttls and not uses_implicit_tls,
            timeout=SMTP_TIMEOUT_SEC,
        )
