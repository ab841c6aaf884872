import { storedLogDownload } from '../../db/repositories/logEvents';
import type { Driver } from '../../domain/driver';
import { fetchLogPage, type LogPage } from '../../sync/logEvents';
import type { Core } from '../core';
import { createEldDownloader } from '../eldDownloader';
import type { LogStorage } from './logStorage';

/** Keeps the signed-in driver's log equal to the server's. Returns the download function. */
export function createLogDownloader(core: Core, storage: LogStorage): () => Promise<void> {
  const { entitlements, session, reportError } = core;
  const { database } = core.services;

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

  const downloadLog = createEldDownloader(core, 'logs', async (driver) => {
    setIncompleteHistory(driver, 'downloading');
    try {
      await downloadPages(driver);
    } catch (error) {
      setIncompleteHistory(driver, 'unknown');
      throw error;
    }
  });

  entitlements.subscribe(() => {
    // During start-up, a page must wait for the log and the recorder, which protect a current drive.
    if (storage.store.getState().driverId) downloadLog().catch(reportError);
  });
  return downloadLog;
}
