import { useStore } from 'zustand';

import type { Preferences } from '../domain/preferences';
import { useRuntime } from './useRuntime';

export function usePreferences(): Preferences {
  return useStore(useRuntime().preferences.store);
}
