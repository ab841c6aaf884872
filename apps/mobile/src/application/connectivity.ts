import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Network } from '../platform/network';

export interface Connectivity {
  /** `isOnline` is false from a disconnect or a network error until the next response. */
  store: StoreApi<{ isOnline: boolean }>;
  /** `status` is the HTTP status of a response, or null when none arrived. */
  recordStatus(status: number | null): void;
}

// A proxy responds with these when the server behind it is down.
const GATEWAY_STATUSES = [502, 503, 504];

export function createConnectivity(network: Network): Connectivity {
  const store = createStore(() => ({ isOnline: true }));
  network.onChange((isConnected) => {
    if (!isConnected) store.setState({ isOnline: false });
  });
  return {
    store,
    recordStatus: (status) =>
      store.setState({ isOnline: status !== null && !GATEWAY_STATUSES.includes(status) }),
  };
}
