import type { Driver } from '../../domain/driver';
import type { Preferences } from '../../domain/preferences';
import { defineStoredValue } from './storedValues';

/** Owned by the device. */
export const storedSignIn = defineStoredValue<{ driver: Driver; refreshedAtMs: number }>('signIn');

export const storedPreferences = defineStoredValue<Preferences>('preferences');

/** React Query's serialized cache of server reads. */
export const storedQueryCache = defineStoredValue<string>('queryCache');
