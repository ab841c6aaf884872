import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CsvFile, FileSharing } from '../../src/platform/fileSharing';

export interface FakeFileSharing extends FileSharing {
  store: StoreApi<{ sharedFiles: CsvFile[] }>;
}

export function createFakeFileSharing(): FakeFileSharing {
  const store: FakeFileSharing['store'] = createStore(() => ({ sharedFiles: [] as CsvFile[] }));
  return {
    store,
    shareCsvFile: async (file) =>
      store.setState(({ sharedFiles }) => ({ sharedFiles: [...sharedFiles, file] })),
  };
}
