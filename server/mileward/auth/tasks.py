import logging
from datetime import UTC, datetime, timedelta
from email.message import EmailMessage

from aiosmtplib import SMTPException
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.auth.models import AttemptCounter, AuthSession, PasswordReset
from mileward.auth.resets import CODE_LIFETIME_MINUTES, derive_code
from mileward.database import open_session
from mileward.fleets.service import find_active_driver
from mileward.jobs import JobContext, PeriodicJob

MAIL_RETRY_DELAY = timedelta(seconds=30)

logger = logging.getLogger(__name__)


async def send_reset_mails(context: JobContext) -> None:
    # With a fixed cutoff, the run ends even while every mail times out and falls due again.
    now = datetime.now(UTC)
    async with open_session(context.engine) as session:
        while reset := await lock_next_due_reset(session, now):
            try:
                if await find_active_driver(session, reset.email):
                    code = derive_code(context.settings, reset)
                    await context.adapters.mailer.send_message(build_reset_mail(reset.email, code))
                reset.mail_due_at = None
            except (SMTPException, OSError) as error:
                logger.warning("A reset mail failed and will be retried: %s", error)
                reset.mail_due_at = datetime.now(UTC) + MAIL_RETRY_DELAY
            await session.commit()


async def lock_next_due_reset(session: AsyncSession, now: datetime) -> PasswordReset | None:
    resets = await session.exec(
        select(PasswordReset)
        .where(col(PasswordReset.mail_due_at) <= now, PasswordReset.expires_at > now)
        .order_by(col(PasswordReset.mail_due_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return resets.first()


def build_reset_mail(email: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["To"] = email
    message["Subject"] = "Your Mileward code"
    message.set_content(
        f"Your code is {code}\n\n"
        "Enter it in the Mileward app to set your password.\n"
        f"It works once and expires in {CODE_LIFETIME_MINUTES} minutes.\n\n"
        "If you didn't ask for a code, ignore this email. Your password hasn't changed.\n"
    )
    return message


async def delete_expired_rows(context: JobContext) -> None:
    async with open_session(context.engine) as session:
        for table in (AttemptCounter, AuthSession, PasswordReset):
            await session.exec(delete(table).where(col(table.expires_at) < datetime.now(UTC)))
            await session.commit()


AUTH_JOBS = [
    PeriodicJob(send_reset_mails, timedelta(seconds=3)),
    PeriodicJob(delete_expired_rows, timedelta(minutes=15)),
]
