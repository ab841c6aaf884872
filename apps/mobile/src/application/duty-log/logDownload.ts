import { Mutex } from 'async-mutex';

import { storedLogDownload } from '../../db/repositories/logEvents';
import type { Driver } from '../../domain/driver';
import { getRetryDelayMs } from '../../sync/backoff';
import { fetchLogPage, type LogPage } from '../../sync/logEvents';
import type { Core } from '../core';
import type { LogStorage } from './logStorage';

/** Keeps the signed-in driver's log equal to the server's. Returns the download function. */
export function createLogDownloader(core: Core, storage: LogStorage): () => Promise<void> {
  const { entitlements, liveUpdates, session, reportError } = core;
  const { clock, database } = core.services;
  const mutex = new Mutex();
  let failureCount = 0;
  let cancelRetryTimer: (() => void) | undefined;

  function setIncompleteHistory(driver: Driver, history: 'downloading' | 'unknown'): void {
    const isIncomplete = storage.store.getState().history !== 'restored';
    if (isIncomplete && session.getDriver()?.id === driver.id) storage.store.setState({ history });
  }

  async function downloadPages(driver: Driver): Promise<void> {
    let page: LogPage;
    do {
      const download = await storedLogDownload.read(database, driver.id);
      page = await fetchLogPage(session.getApiClient(driver.id), download?.serverSequence ?? 0);
      await storage.storePage(driver, page);
    } while (page.hasMore);
  }

  async function downloadLog(): Promise<void> {
    cancelRetryTimer?.();
    const driver = session.getDriver();
    if (!driver || !entitlements.get().includes('eld')) return;
    setIncompleteHistory(driver, 'downloading');
    try {
      await downloadPages(driver);
      failureCount = 0;
    } catch (error) {
      setIncompleteHistory(driver, 'unknown');
      cancelRetryTimer = clock.startTimer(startDownload, getRetryDelayMs(failureCount));
      failureCount += 1;
      throw error;
    }
  }

  // Calls made during a download share one further download, so they cannot queue up offline.
  let queuedDownload: Promise<void> | undefined;

  function enqueueDownload(): Promise<void> {
    queuedDownload ??= mutex.runExclusive(() => {
      queuedDownload = undefined;
      return downloadLog();
    });
    return queuedDownload;
  }

  function startDownload(): void {
    enqueueDownload().catch(reportError);
  }

  liveUpdates.subscribe('logs', startDownload);
  entitlements.subscribe(() => {
    // During start-up, a page must wait for the log and the recorder, which protect a current drive.
    if (storage.store.getState().driverId) startDownload();
  });
  return enqueueDownload;
}
