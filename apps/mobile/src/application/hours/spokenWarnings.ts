import type { HoursOfService } from '../../domain/hours/hoursOfService';
import { findDueWarning, findRunningLimit } from '../../domain/hours/text/hoursWarning';
import { createRestartableTimer } from '../../platform/timer';
import type { Core } from '../core';
import { VOICE_PRIORITIES } from '../voiceQueue';

const CHECK_INTERVAL_MS = 15_000;

/**
 * Returns a function that speaks the warning that is due, once for each threshold. It calls itself
 * on a timer while a limit counts down; where timers are suspended, the caller must call it.
 */
export function createWarningSpeaker(
  { services, voiceQueue, reportError }: Core,
  getHours: () => HoursOfService | undefined,
): () => Promise<void> {
  const checkTimer = createRestartableTimer(services.clock);
  let announcedKey: string | undefined;
  let announcement: Promise<unknown> | undefined;

  return async function speakDueWarning() {
    const hours = getHours();
    checkTimer.cancel();
    if (hours && findRunningLimit(hours)) {
      checkTimer.restart(() => void speakDueWarning().catch(reportError), CHECK_INTERVAL_MS);
    }

    const warning = hours && findDueWarning(hours);
    if (warning && warning.key !== announcedKey) {
      announcement = voiceQueue.announce({
        channel: 'hours',
        priority: VOICE_PRIORITIES.hours,
        getText() {
          const currentHours = getHours();
          const currentWarning = currentHours && findDueWarning(currentHours);
          return currentWarning?.key === warning.key ? currentWarning.text : null;
        },
      });
    }
    announcedKey = warning?.key;
    // A location callback also waits for speech that another trigger started, to keep it running.
    await announcement;
  };
}
