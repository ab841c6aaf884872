import type { StoreApi } from 'zustand/vanilla';

import { createPersistentStore, type FakeEnvironment } from './environment';

export interface FakeMapTiles {
  store: StoreApi<{ canLoad: boolean }>;
}

export function createFakeMapTiles({ storage }: FakeEnvironment): FakeMapTiles {
  return { store: createPersistentStore(storage, 'mapTiles', { canLoad: true }) };
}
