import asyncio

from mileward.events.tasks import send_event_notifications


def test_upsert_publishes_updates_to_the_driver_only(read_updates, put_event, driver):
    put_event()

    updates = [(item.driver_id, item.update.topic) for item in read_updates()]

    assert updates == [(driver.id, "events"), (driver.id, "scores")]


def test_score_upsert_publishes_an_update(read_updates, put_scores):
    put_scores({"date": "2025-06-10", "score": 90})

    assert [item.update.topic for item in read_updates()] == ["scores"]


def test_event_is_notified_once_across_upserts(read_notified_ids, event_id, put_event, run_job):
    run_job(send_event_notifications)
    put_event(speedMph=70)

    run_job(send_event_notifications)

    assert read_notified_ids() == [event_id]


def test_concurrent_workers_notify_each_event_once(read_notified_ids, put_event, run_job):
    expected_ids = [put_event(f"e{index}").json()["id"] for index in range(5)]

    async def run_workers(context):
        await asyncio.gather(*(send_event_notifications(context) for _ in range(3)))

    run_job(run_workers)

    assert sorted(read_notified_ids()) == sorted(expected_ids)


def test_viewed_event_is_not_notified(read_notified_ids, event_id, mark_viewed, run_job):
    mark_viewed(event_id)

    run_job(send_event_notifications)

    assert read_notified_ids() == []


def test_retracted_event_is_not_notified(read_notified_ids, event_id, retract_event, run_job):
    retract_event()

    run_job(send_event_notifications)

    assert read_notified_ids() == []


def test_driver_without_the_entitlement_is_not_notified(
    read_notified_ids, event_id, expire_entitlements, run_job
):
    expire_entitlements()

    run_job(send_event_notifications)

    assert read_notified_ids() == []
