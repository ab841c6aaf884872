import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EntitlementName } from '../../src/domain/driver';
import {
  createDriverEntitlements,
  type Entitlements,
  type EntitlementsDependencies,
} from '../../src/sync/entitlements';

export interface FakeEntitlements {
  /** While `fixedSet` is null, the real implementation applies. */
  store: StoreApi<{ fixedSet: EntitlementName[] | null }>;
  expireEntitlement(name: EntitlementName): void;
  createEntitlements(dependencies: EntitlementsDependencies): Entitlements;
}

export function createFakeEntitlements(): FakeEntitlements {
  const store: FakeEntitlements['store'] = createStore<{ fixedSet: EntitlementName[] | null }>(
    () => ({ fixedSet: null }),
  );
  let realEntitlements: Entitlements | undefined;

  const getEntitlements = (): EntitlementName[] =>
    store.getState().fixedSet ?? realEntitlements?.get() ?? [];

  return {
    store,
    expireEntitlement: (name) =>
      store.setState({ fixedSet: getEntitlements().filter((candidate) => candidate !== name) }),
    createEntitlements(dependencies) {
      realEntitlements = createDriverEntitlements(dependencies);
      // An update without changes still notifies the store's subscribers.
      realEntitlements.subscribe(() => store.setState({}));
      return {
        get: getEntitlements,
        subscribe: (callback) => store.subscribe(() => callback(getEntitlements())),
      };
    },
  };
}
