import type { StoreApi } from 'zustand/vanilla';

import type { Network } from '../../src/platform/network';
import { createPersistentStore, type FakeStorage } from './environment';

export interface FakeNetwork extends Network {
  /** `stalled` is a weak signal: the phone is connected, but no request gets a response. */
  store: StoreApi<{ mode: 'online' | 'offline' | 'stalled' }>;
}

export function createFakeNetwork(
  storage: FakeStorage,
  sendRequest: Network['fetch'],
): FakeNetwork {
  const store: FakeNetwork['store'] = createPersistentStore(storage, 'network', { mode: 'online' });
  return {
    store,
    async fetch(request, init) {
      const { mode } = store.getState();
      if (mode === 'online') return sendRequest(request, init);
      if (mode === 'stalled') {
        await new Promise((resolve) => init.signal.addEventListener('abort', resolve));
      }
      throw new Error(`The fake network is ${mode}`);
    },
    onChange: (listener) => store.subscribe(({ mode }) => listener(mode !== 'offline')),
  };
}
