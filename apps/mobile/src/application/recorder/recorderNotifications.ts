import type { StoreApi } from 'zustand/vanilla';

import { FAULT_SUMMARIES } from '../../domain/recorder/faults';
import type { Core } from '../core';
import type { RecorderState } from './recorderState';

interface Notice {
  id: string;
  title: string;
  body: string;
  /** When to show the notice, on the log's clock: 0 for immediately, or null to withdraw it. */
  getShowAtMs(state: RecorderState): number | null;
}

const NOTICES: Notice[] = [
  {
    id: 'recorder.stopPrompt',
    title: 'Are you still driving?',
    body: 'You’ve been stopped for 5 minutes. Your status changes to On Duty in 1 minute.',
    getShowAtMs: (state) => state.stopPromptAtMs,
  },
  {
    id: 'recorder.conveyance',
    title: 'Still on personal conveyance?',
    body: 'Confirm it in Mileward before you move, or your status changes to Driving.',
    getShowAtMs: (state) => (state.needsConveyanceConfirmation ? 0 : null),
  },
  {
    id: 'recorder.disconnect',
    title: FAULT_SUMMARIES[2],
    body: 'Driving isn’t recorded automatically until it reconnects.',
    getShowAtMs: (state) => (state.isDisconnectedInUse ? 0 : null),
  },
  {
    id: 'recorder.unrecordedMotion',
    title: 'Driving isn’t being recorded',
    body: 'The vehicle unit is disconnected. If you’re driving the truck, stop and open Mileward.',
    getShowAtMs: (state) => (state.hasUnrecordedMotion ? 0 : null),
  },
  {
    id: 'recorder.malfunction',
    title: 'ELD malfunction',
    body: 'When you’re stopped, open Mileward to see what to do.',
    getShowAtMs: (state) => (state.malfunctions.length > 0 ? 0 : null),
  },
  {
    id: 'recorder.unidentified',
    title: 'Stop and sign in',
    body: 'The truck is being driven with nobody signed in to Mileward.',
    getShowAtMs: (state) => (state.isUnidentifiedDriving ? 0 : null),
  },
];

/** Mirrors the recorder's prompts as notifications, which the system shows without the app. */
export function startRecorderNotifications(core: Core, store: StoreApi<RecorderState>): void {
  const { notifications } = core.services;

  function updateNotice({ id, title, body }: Notice, showAtMs: number | null): Promise<void> {
    if (showAtMs === null) return notifications.cancel(id);
    const delayMs = showAtMs - core.logClock.getNowMs();
    const channel = core.voiceQueue.getNotificationChannel();
    return notifications.schedule({ id, title, body, channel, ...(delayMs > 0 && { delayMs }) });
  }

  store.subscribe((state, previousState) => {
    // A new recording also withdraws what an earlier process scheduled.
    const hasStarted = previousState.connection === 'idle';
    for (const notice of NOTICES) {
      const showAtMs = notice.getShowAtMs(state);
      if (hasStarted || showAtMs !== notice.getShowAtMs(previousState)) {
        updateNotice(notice, showAtMs).catch(core.reportError);
      }
    }
  });
}
