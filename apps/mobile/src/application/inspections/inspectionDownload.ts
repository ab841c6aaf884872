import { createStore, type StoreApi } from 'zustand/vanilla';

import { saveInspection, storedInspectionDownload } from '../../db/repositories/inspections';
import type { Driver } from '../../domain/driver';
import { EMPTY_DEFECT_SNAPSHOT } from '../../domain/inspections/priorDefects';
import { fetchDefectSnapshot, fetchInspections } from '../../sync/inspections';
import type { Core } from '../core';
import { createEldDownloader } from '../eldDownloader';

export interface InspectionDownloader {
  /** `error` is that of the last download, or null if it succeeded. */
  downloadStore: StoreApi<{ error: unknown }>;
  /** Downloads the driver's inspections and the fleet's defects, which a pre-trip needs offline. */
  download(): Promise<void>;
}

export function createInspectionDownloader(core: Core): InspectionDownloader {
  const { clock, database } = core.services;
  const downloadStore = createStore<{ error: unknown }>(() => ({ error: null }));

  async function downloadChanges({ id: driverId }: Driver): Promise<void> {
    const api = core.session.getApiClient(driverId);
    const previous = await storedInspectionDownload.read(database, driverId);
    const { inspections, lastSequence } = await fetchInspections(api, previous?.lastSequence ?? 0);
    // Fetched second, so that it covers the defects of every downloaded inspection.
    const defectSnapshot = await fetchDefectSnapshot(
      api,
      previous?.defectSnapshot ?? EMPTY_DEFECT_SNAPSHOT,
    );

    await database.runTransaction(async (transaction) => {
      // If local data was deleted meanwhile, storing the cursor would skip the older inspections.
      if (previous && !(await storedInspectionDownload.read(transaction, driverId))) return;
      for (const inspection of inspections) {
        await saveInspection(transaction, driverId, { inspection, signature: null });
      }
      const download = { lastSequence, defectSnapshot, downloadedAtMs: clock.getNowMs() };
      await storedInspectionDownload.write(transaction, driverId, download);
    });
  }

  const download = createEldDownloader(core, 'inspections', async (driver) => {
    try {
      await downloadChanges(driver);
      downloadStore.setState({ error: null });
    } catch (error) {
      downloadStore.setState({ error });
      throw error;
    }
  });

  core.entitlements.subscribe(() => void download().catch(core.reportError));
  return { downloadStore, download };
}
