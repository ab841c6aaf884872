import type { Disclaimer } from '../../domain/hazards/disclaimer';
import type { Drive } from '../../domain/hazards/drive';
import { defineStoredValue } from './storedValues';

export interface PreviewState {
  isWithdrawn: boolean;
  disclaimer: Disclaimer;
}

// The device owns each of these.
export const storedPreview = defineStoredValue<PreviewState>('preview');
export const storedDrive = defineStoredValue<Drive>('drive');
export const storedDrivePermissionsRequested = defineStoredValue<true>('drivePermissionsRequested');
