import { addNetworkStateListener } from 'expo-network';

import type { Network } from '../network';

export const expoNetwork: Network = {
  fetch: (request, init) => fetch(request, init),
  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
    return () => subscription.remove();
  },
};
