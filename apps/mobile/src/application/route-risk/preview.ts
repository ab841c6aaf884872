import { createStore, type StoreApi } from 'zustand/vanilla';

import { readBody } from '../../api/client';
import { storedPreview, type PreviewState } from '../../db/repositories/routeRisk';
import { DEVICE_OWNER_ID } from '../../db/repositories/storedValues';
import { BUNDLED_DISCLAIMER } from '../../domain/hazards/disclaimer';
import type { Core } from '../core';
import { createAsyncListeners } from '../listeners';

/** The server's flags, cached for offline use. */
export interface Preview {
  store: StoreApi<PreviewState>;
  restore(): Promise<void>;
  refresh(): Promise<void>;
  /** `refresh` waits for `listener`, so its announcement can finish in the background. */
  onWithdrawn(listener: () => Promise<void>): () => void;
}

export function createPreview({ liveUpdates, reportError, services, session }: Core): Preview {
  const store = createStore<PreviewState>(() => ({
    isWithdrawn: false,
    disclaimer: BUNDLED_DISCLAIMER,
  }));
  const withdrawalListeners = createAsyncListeners<void>(reportError);

  async function refreshFlags(): Promise<void> {
    const driver = session.getDriver();
    if (!driver) return;
    const flags = await readBody(session.getApiClient(driver.id).GET('/flags'));
    store.setState({ isWithdrawn: flags.previewWithdrawn, disclaimer: flags.disclaimer });
    await storedPreview
      .write(services.database, DEVICE_OWNER_ID, store.getState())
      .catch(reportError);
    if (flags.previewWithdrawn) await withdrawalListeners.notify();
  }

  liveUpdates.subscribe('flags', () => void refreshFlags().catch(reportError));

  return {
    store,
    refresh: refreshFlags,
    onWithdrawn: withdrawalListeners.add,
    async restore() {
      const state = await storedPreview.read(services.database, DEVICE_OWNER_ID);
      if (state) store.setState(state);
    },
  };
}
