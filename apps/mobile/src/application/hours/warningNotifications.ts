import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { WARNING_THRESHOLD_MIN } from '../../domain/hours/firstLimit';
import type { HoursOfService } from '../../domain/hours/hoursOfService';
import { describeWarning, findRunningLimit } from '../../domain/hours/hoursWarning';
import type { Notifications } from '../../platform/notifications';

const WARNING_NOTIFICATIONS = [
  {
    id: 'hours-warning',
    title: 'Plan your stop',
    remainingMs: minutesToMilliseconds(WARNING_THRESHOLD_MIN),
  },
  { id: 'hours-expired', title: 'No driving time left', remainingMs: 0 },
];

/** Replaces the pending warnings. The system shows them on time even if no JavaScript runs. */
export async function scheduleWarningNotifications(
  notifications: Notifications,
  hours: HoursOfService | null,
): Promise<void> {
  const limit = hours && findRunningLimit(hours);
  for (const { id, title, remainingMs } of WARNING_NOTIFICATIONS) {
    if (limit && limit.remainingMs > remainingMs) {
      await notifications.schedule({
        id,
        title,
        body: describeWarning({ ...limit, remainingMs }, hours.status === 'D'),
        channel: 'alerts',
        delayMs: limit.remainingMs - remainingMs,
      });
    } else {
      await notifications.cancel(id);
    }
  }
}
