import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { storedPreferences, storedQueryCache } from '../../db/repositories/account';
import { clearRejections } from '../../db/repositories/outbox';
import { buildAlertPhrase } from '../../domain/hazards/alertPhrase';
import { applyTimeout } from '../../platform/timeout';
import type { Core, Feature } from '../core';
import { VOICE_PRIORITIES, type AnnouncementOutcome } from '../voiceQueue';
import { startPushRegistration } from './pushRegistration';

export interface AccountFeature extends Required<Feature> {
  playTestAlert(): Promise<AnnouncementOutcome>;
  /** Resolves when the upload ends or has taken a few seconds. It then continues unawaited. */
  uploadPendingRecords(): Promise<void>;
  /** Like `uploadPendingRecords`, but also sends the rejected records again. */
  retryUnsentRecords(): Promise<void>;
}

const UPLOAD_WAIT_TIMEOUT_MS = 5000;
const RENEWAL_CHECK_INTERVAL_MS = hoursToMilliseconds(6);
const TEST_ALERT_HAZARD = { type: 'ramp', severity: 'med' } as const;
const TEST_ALERT_DISTANCE_M = 400;

export function createAccountFeature(core: Core, tools: Feature[]): AccountFeature {
  const { liveUpdates, outbox, preferences, reportError, session, voiceQueue } = core;
  const { clock, database, network, notifications } = core.services;

  async function runRenewalCheck(): Promise<void> {
    await session.tokens.renewIfDue().catch(reportError);
    clock.startTimer(() => void runRenewalCheck(), RENEWAL_CHECK_INTERVAL_MS);
  }

  function releaseTokens(): void {
    session.tokens.releaseSignedOut().catch(reportError);
  }

  async function uploadPendingRecords(): Promise<void> {
    await applyTimeout(clock, UPLOAD_WAIT_TIMEOUT_MS, outbox.retryNow());
  }

  liveUpdates.subscribe('driver', () => void session.tokens.renewIfDue().catch(reportError));
  outbox.onFlushed(releaseTokens);
  session.store.subscribe(({ driver }) => {
    if (!driver) releaseTokens();
  });
  // A long upload must not delay restricting the token of a driver who signed out offline.
  network.onChange((isConnected) => {
    if (isConnected) releaseTokens();
  });
  session.onBeforeSignOut(() => notifications.dismissAll());

  return {
    uploadPendingRecords,

    async start() {
      startPushRegistration(core);
      void runRenewalCheck();
    },

    async retryUnsentRecords() {
      const driver = session.requireDriver();
      await database.runTransaction((transaction) => clearRejections(transaction, driver));
      await uploadPendingRecords();
    },

    playTestAlert() {
      const { units } = preferences.store.getState();
      const phrase = buildAlertPhrase(TEST_ALERT_HAZARD, TEST_ALERT_DISTANCE_M, units);
      return voiceQueue.announce({
        channel: 'test',
        priority: VOICE_PRIORITIES.notice,
        getText: () => `This is a test. ${phrase}`,
      });
    },

    async deleteLocalData(driverId) {
      for (const tool of tools) await tool.deleteLocalData?.(driverId);
      await database.runTransaction(async (transaction) => {
        await storedPreferences.delete(transaction, driverId);
        await storedQueryCache.delete(transaction, driverId);
      });
      await preferences.load();
    },
  };
}
