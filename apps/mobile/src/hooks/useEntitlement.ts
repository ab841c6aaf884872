import { useSyncExternalStore } from 'react';

import type { EntitlementName } from '../domain/driver';
import { useRuntime } from './useRuntime';

export function useEntitlement(name: EntitlementName): boolean {
  const { entitlements } = useRuntime();
  return useSyncExternalStore(entitlements.subscribe, () => entitlements.get().includes(name));
}
