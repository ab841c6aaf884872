import asyncio
import logging
from datetime import UTC, datetime, timedelta

from sqlmodel import col, delete, select

from mileward.adapters.fmcsa import FmcsaClient
from mileward.database import open_session
from mileward.jobs import JobContext, PeriodicJob
from mileward.realtime.publisher import publish_update
from mileward.realtime.schemas import LiveUpdate
from mileward.roadside.models import RoadsideTransfer, TransferSelfCheck

logger = logging.getLogger(__name__)

MAX_CONCURRENT_DELIVERIES = 20
# An officer is waiting, so a transfer fails soon and the driver can try the other method.
RETRY_DELAYS = [timedelta(seconds=5), timedelta(seconds=15)]
SELF_CHECK_INTERVAL = timedelta(hours=1)


async def deliver_transfers(context: JobContext) -> None:
    """Deliver at least once: rows stay locked and pending until their outcome is committed."""
    async with open_session(context.engine) as session:
        due_transfers = await session.exec(
            select(RoadsideTransfer)
            .where(col(RoadsideTransfer.next_attempt_at) <= datetime.now(UTC))
            .order_by(col(RoadsideTransfer.next_attempt_at))
            .limit(MAX_CONCURRENT_DELIVERIES)
            .with_for_update(skip_locked=True)
        )
        transfers = due_transfers.all()
        await asyncio.gather(
            *(attempt_delivery(context.adapters.fmcsa, transfer) for transfer in transfers)
        )
        for transfer in transfers:
            await publish_update(session, transfer.driver_id, LiveUpdate(topic="transfers"))


async def attempt_delivery(fmcsa: FmcsaClient, transfer: RoadsideTransfer) -> None:
    transfer.next_attempt_at = None
    try:
        await send_transfer(fmcsa, transfer)
    # Whatever the cause, the driver needs a final status and the other transfers must proceed.
    except Exception:
        logger.exception("Delivery of transfer %s by %s failed", transfer.id, transfer.method)
        if transfer.attempt_count < len(RETRY_DELAYS):
            transfer.next_attempt_at = datetime.now(UTC) + RETRY_DELAYS[transfer.attempt_count]
        else:
            transfer.status = "failed"
    transfer.attempt_count += 1


async def send_transfer(fmcsa: FmcsaClient, transfer: RoadsideTransfer) -> None:
    if transfer.method == "email":
        await fmcsa.email_file(transfer)
        transfer.status = "sent"
    else:
        result = await fmcsa.submit_file(transfer)
        transfer.status = "accepted" if result.is_accepted else "rejected"
        transfer.submission_id = result.submission_id
        transfer.rejection_reason = result.rejection_reason


async def run_transfer_self_check(context: JobContext) -> None:
    """Check the transfer mechanism once for all phones, which read the stored result."""
    now = datetime.now(UTC)
    async with open_session(context.engine) as session:
        last_checked_at = await session.scalar(select(TransferSelfCheck.checked_at))
        if last_checked_at is not None and now - last_checked_at < SELF_CHECK_INTERVAL:
            return
        is_successful = await is_transfer_operational(context.adapters.fmcsa)
        await session.exec(delete(TransferSelfCheck))
        session.add(TransferSelfCheck(checked_at=now, is_successful=is_successful))


async def is_transfer_operational(fmcsa: FmcsaClient) -> bool:
    methods = fmcsa.get_configured_methods()
    if "web_services" not in methods:
        # FMCSA has no ping for email.
        return "email" in methods
    try:
        await fmcsa.ping_service()
    except Exception:
        logger.exception("The ping of the FMCSA web service failed")
        return False
    return True


ROADSIDE_JOBS = [
    PeriodicJob(deliver_transfers, timedelta(seconds=2)),
    PeriodicJob(run_transfer_self_check, timedelta(minutes=1)),
]
