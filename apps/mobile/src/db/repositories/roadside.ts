import type { EldRegistration } from '../../domain/eld/report/logReport';
import { defineStoredValue } from './storedValues';

/** Owned by the device, so that restarting the app does not release the lock. */
export const storedRoadsideLock = defineStoredValue<boolean>('roadsideLock');

/** Owned by the device. The roadside display needs it offline. */
export const storedEldRegistration = defineStoredValue<EldRegistration | null>('eldRegistration');
