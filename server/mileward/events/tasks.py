from datetime import UTC, datetime, timedelta

from sqlmodel import and_, col, select

from mileward.database import open_session
from mileward.events.models import Event
from mileward.fleets.models import Entitlement
from mileward.jobs import JobContext, PeriodicJob
from mileward.realtime.publisher import publish_update
from mileward.realtime.schemas import LiveUpdate, PushNotification

NOTIFICATION_BATCH_SIZE = 1000


async def send_event_notifications(context: JobContext) -> None:
    """Send one notification per new event.

    NOTIFY takes effect in the commit that clears `needs_notification`, so a killed or concurrent
    worker can neither repeat nor drop one.
    """
    async with open_session(context.engine) as session:
        rows = await session.exec(
            select(Event, Entitlement)
            .outerjoin(
                Entitlement,
                and_(Entitlement.driver_id == Event.driver_id, Entitlement.name == "checkin"),
            )
            .where(col(Event.needs_notification))
            .order_by(col(Event.occurred_at).desc())
            .limit(NOTIFICATION_BATCH_SIZE)
            .with_for_update(of=Event, skip_locked=True)
        )
        now = datetime.now(UTC)
        for event, entitlement in rows.all():
            event.needs_notification = False
            is_new = event.viewed_at is None and event.retracted_at is None
            if is_new and entitlement and entitlement.is_active(now):
                await publish_update(session, event.driver_id, build_notification_update(event))


def build_notification_update(event: Event) -> LiveUpdate:
    # The text names no behaviour, because a locked phone shows it to anyone nearby.
    notification = PushNotification(
        title="New driving event", body="Watch the video and add your side.", event_id=event.id
    )
    return LiveUpdate(topic="events", notification=notification)


EVENT_JOBS = [PeriodicJob(send_event_notifications, timedelta(seconds=5))]
