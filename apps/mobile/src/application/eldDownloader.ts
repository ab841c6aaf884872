import { Mutex } from 'async-mutex';

import type { Driver } from '../domain/driver';
import { createRestartableTimer } from '../platform/timer';
import { getRetryDelayMs } from '../sync/backoff';
import type { Topic } from '../sync/liveUpdates';
import type { Core } from './core';

/**
 * Runs `downloadChanges` for a driver with the `eld` entitlement on each update of `topic`, one
 * call at a time, and retries a failure with backoff. Returns the function that runs it on demand.
 */
export function createEldDownloader(
  { entitlements, liveUpdates, services, session, reportError }: Core,
  topic: Topic,
  downloadChanges: (driver: Driver) => Promise<void>,
): () => Promise<void> {
  const mutex = new Mutex();
  const retryTimer = createRestartableTimer(services.clock);
  let failureCount = 0;

  async function runDownload(): Promise<void> {
    retryTimer.cancel();
    const driver = session.getDriver();
    if (!driver || !entitlements.get().includes('eld')) return;
    try {
      await downloadChanges(driver);
      failureCount = 0;
    } catch (error) {
      retryTimer.restart(startDownload, getRetryDelayMs(failureCount));
      failureCount += 1;
      throw error;
    }
  }

  // Calls made during a download share one further download, so they cannot queue up offline.
  let queuedDownload: Promise<void> | undefined;
  function enqueueDownload(): Promise<void> {
    queuedDownload ??= mutex.runExclusive(() => {
      queuedDownload = undefined;
      return runDownload();
    });
    return queuedDownload;
  }

  function startDownload(): void {
    enqueueDownload().catch(reportError);
  }

  liveUpdates.subscribe(topic, startDownload);
  return enqueueDownload;
}
