import type { Units } from './units';

export interface Preferences {
  /** From 0 to 1. */
  voiceVolume: number;
  units: Units;
  theme: 'system' | 'light' | 'dark';
}

export const DEFAULT_PREFERENCES: Preferences = {
  voiceVolume: 1,
  units: 'imperial',
  theme: 'system',
};
