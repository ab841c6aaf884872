import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { shallow } from 'zustand/vanilla/shallow';

import type { Network } from '../network';

export const expoNetwork: Network = {
  fetch: (request, init) => fetch(request, init),
  onChange(listener) {
    let previousState: NetworkState | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the state whenever the signal strength or bandwidth estimate changes.
      if (shallow(state, previousState)) return;
      previousState = state;
      listener(state.isConnected === true);
    });
    return () => subscription.remove();
  },
};
