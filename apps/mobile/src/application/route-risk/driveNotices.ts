import { STOP_EXPLANATIONS, type AutomaticStopReason } from '../../domain/hazards/drive';
import type { Core } from '../core';

const NOTICE_IDS = { status: 'drive-status', restart: 'drive-restart', voice: 'drive-voice' };

/** The notifications of a drive, for a driver who cannot see the screen. No method rejects. */
export interface DriveNotices {
  showAutomaticStop(reason: AutomaticStopReason): Promise<void>;
  showUnspokenStatus(phrase: string): Promise<void>;
  showRestartRequest(): Promise<void>;
  showVoiceFailure(): Promise<void>;
  dismissVoiceFailure(): Promise<void>;
  dismissAll(): Promise<void>;
}

export function createDriveNotices({ reportError, services, voiceQueue }: Core): DriveNotices {
  const { notifications } = services;

  function showNotice(id: string, title: string, body: string): Promise<void> {
    const channel = voiceQueue.getNotificationChannel();
    return notifications.schedule({ id, title, body, channel }).catch(reportError);
  }

  function dismissNotice(id: string): Promise<void> {
    return notifications.cancel(id).catch(reportError);
  }

  return {
    showAutomaticStop: (reason) =>
      showNotice(NOTICE_IDS.status, 'Driving Mode has ended', STOP_EXPLANATIONS[reason]),
    showUnspokenStatus: (phrase) => showNotice(NOTICE_IDS.status, 'Driving Mode', phrase),
    showRestartRequest: () =>
      showNotice(
        NOTICE_IDS.restart,
        'Open Mileward to keep hazard alerts on',
        'Alerts can be late or missing until you open the app.',
      ),
    showVoiceFailure: () =>
      showNotice(
        NOTICE_IDS.voice,
        'Voice alerts are not working',
        'You may hear only a chime, or nothing. Open Mileward when it is safe.',
      ),
    dismissVoiceFailure: () => dismissNotice(NOTICE_IDS.voice),
    async dismissAll() {
      await Promise.all(Object.values(NOTICE_IDS).map(dismissNotice));
    },
  };
}
