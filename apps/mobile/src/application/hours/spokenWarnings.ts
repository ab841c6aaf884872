import type { HoursOfService } from '../../domain/hours/hoursOfService';
import {
  describeWarning,
  findRunningLimit,
  findWarningThresholdMin,
} from '../../domain/hours/hoursWarning';
import type { Core } from '../core';
import { VOICE_PRIORITIES } from '../voiceQueue';

const CHECK_INTERVAL_MS = 15_000;

interface Warning {
  /** Equal for two warnings of which only the first is spoken. */
  key: string;
  text: string;
}

function findWarning(hours: HoursOfService | null): Warning | undefined {
  const limit = hours && findRunningLimit(hours);
  if (!limit) return undefined;
  const thresholdMin = findWarningThresholdMin(limit.remainingMs);
  if (thresholdMin === undefined) return undefined;
  return {
    key: `${hours.status} ${limit.rule} ${thresholdMin}`,
    text: describeWarning(limit, hours.status === 'D'),
  };
}

/**
 * Returns a function that speaks the warning that is due, once for each threshold. It calls itself
 * on a timer while a limit counts down; where timers are suspended, the caller must call it.
 */
export function createWarningSpeaker(
  { services, voiceQueue, reportError }: Core,
  getHours: () => HoursOfService | null,
): () => Promise<void> {
  let announcedKey: string | undefined;
  let announcement: Promise<unknown> | undefined;
  let cancelTimer: (() => void) | undefined;

  return async function speakDueWarning() {
    const hours = getHours();
    cancelTimer?.();
    if (hours && findRunningLimit(hours)) {
      cancelTimer = services.clock.startTimer(
        () => void speakDueWarning().catch(reportError),
        CHECK_INTERVAL_MS,
      );
    }

    const warning = findWarning(hours);
    if (warning && warning.key !== announcedKey) {
      announcement = voiceQueue.announce({
        channel: 'hours',
        priority: VOICE_PRIORITIES.hours,
        getText() {
          const currentWarning = findWarning(getHours());
          return currentWarning?.key === warning.key ? currentWarning.text : null;
        },
      });
    }
    announcedKey = warning?.key;
    // A location callback also waits for speech that another trigger started, to keep it running.
    await announcement;
  };
}
