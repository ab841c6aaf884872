import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { applyPendingSplit, WARNING_THRESHOLD_MIN } from '../../domain/hours/firstLimit';
import type { HoursOfService } from '../../domain/hours/hoursOfService';
import type { HoursSnapshot } from '../../domain/hours/text/hoursSummary';
import { findDueWarning, findRunningLimit } from '../../domain/hours/text/hoursWarning';
import type { LocalNotification, Notifications } from '../../platform/notifications';

interface NotificationType {
  id: string;
  title: string;
  /** How long before the limit it is shown. */
  leadMs: number;
  /** It warns of the limit that follows the window, for a driver who will finish a split. */
  isForSplit: boolean;
}

const WARNING = { title: 'Plan your stop', leadMs: minutesToMilliseconds(WARNING_THRESHOLD_MIN) };
const EXPIRY = { title: 'Hours limit reached', leadMs: 0 };

const NOTIFICATION_TYPES: NotificationType[] = [
  { ...WARNING, id: 'hours-warning', isForSplit: false },
  { ...EXPIRY, id: 'hours-expired', isForSplit: false },
  { ...WARNING, id: 'hours-split-warning', isForSplit: true },
  { ...EXPIRY, id: 'hours-split-expired', isForSplit: true },
];

/** Replaces the pending warnings. The system shows them on time even if no JavaScript runs. */
export async function scheduleWarningNotifications(
  notifications: Notifications,
  snapshot: HoursSnapshot | null,
): Promise<void> {
  for (const type of NOTIFICATION_TYPES) {
    const notification = snapshot && buildNotification(type, snapshot);
    await (notification ? notifications.schedule(notification) : notifications.cancel(type.id));
  }
}

/** The body is the warning that is spoken at the same instant. */
function buildNotification(
  { id, title, leadMs, isForSplit }: NotificationType,
  snapshot: HoursSnapshot,
): LocalNotification | undefined {
  const hours = isForSplit ? forecastSplitHours(snapshot) : snapshot.hours;
  const limit = hours && findRunningLimit(hours);
  if (!limit || limit.remainingMs <= leadMs) return undefined;

  const showAtMs = hours.nowMs + limit.remainingMs - leadMs;
  const warning = findDueWarning(snapshot.calculateHours(showAtMs));
  const delayMs = showAtMs - snapshot.hours.nowMs;
  return warning && { id, title, body: warning.text, channel: 'alerts', delayMs };
}

/** Returns the hours under a pending split, at the instant when the running limit is reached. */
function forecastSplitHours({ hours, calculateHours }: HoursSnapshot): HoursOfService | undefined {
  const limit = findRunningLimit(hours);
  return limit && applyPendingSplit(calculateHours(hours.nowMs + limit.remainingMs));
}
