import { STOP_EXPLANATIONS, type AutomaticStopReason } from '../../domain/hazards/drive';
import type { Core } from '../core';
import { VOICE_PRIORITIES, type AnnouncementOutcome } from '../voiceQueue';

const NOTICE_IDS = { status: 'drive-status', restart: 'drive-restart', voice: 'drive-voice' };

/** The notices of a drive, for a driver who cannot see the screen. No method rejects. */
export interface DriveNotices {
  speakStatus(phrase: string): Promise<AnnouncementOutcome>;
  showAutomaticStop(reason: AutomaticStopReason): Promise<void>;
  showUnspokenStatus(phrase: string): Promise<void>;
  showRestartRequest(): Promise<void>;
  dismissAll(): Promise<void>;
}

/** While `isDriving` returns true, a voice failure in the background also shows a notice. */
export function createDriveNotices(core: Core, isDriving: () => boolean): DriveNotices {
  const { reportError, voiceQueue } = core;
  const { appLifecycle, notifications } = core.services;

  function showNotice(id: string, title: string, body: string): Promise<void> {
    const channel = voiceQueue.getNotificationChannel();
    return notifications.schedule({ id, title, body, channel }).catch(reportError);
  }

  function dismissNotice(id: string): Promise<void> {
    return notifications.cancel(id).catch(reportError);
  }

  async function dismissAllNotices(): Promise<void> {
    await Promise.all(Object.values(NOTICE_IDS).map(dismissNotice));
  }

  function showVoiceFailure(): Promise<void> {
    return showNotice(
      NOTICE_IDS.voice,
      'Voice alerts are not working',
      'You may hear only a chime, or nothing. Open Mileward when it is safe.',
    );
  }

  voiceQueue.store.subscribe(({ voiceFailure }, previousState) => {
    if (!isDriving() || voiceFailure === previousState.voiceFailure) return;
    if (!voiceFailure) void dismissNotice(NOTICE_IDS.voice);
    else if (!appLifecycle.isInForeground()) void showVoiceFailure();
  });
  appLifecycle.onForeground(() => {
    if (!isDriving()) return;
    void dismissAllNotices();
    // Android shuts the speech engine down with the activity. Only speech clears `voiceFailure`.
    if (!voiceQueue.store.getState().voiceFailure) void voiceQueue.checkVoice();
  });

  return {
    speakStatus: (phrase) =>
      voiceQueue.announce({
        channel: 'status',
        priority: VOICE_PRIORITIES.notice,
        getText: () => phrase,
      }),
    showAutomaticStop: (reason) =>
      showNotice(NOTICE_IDS.status, 'Driving Mode has ended', STOP_EXPLANATIONS[reason]),
    showUnspokenStatus: (phrase) => showNotice(NOTICE_IDS.status, 'Driving Mode', phrase),
    showRestartRequest: () =>
      showNotice(
        NOTICE_IDS.restart,
        'Open Mileward to keep hazard alerts on',
        'Alerts can be late or missing until you open the app.',
      ),
    dismissAll: dismissAllNotices,
  };
}
