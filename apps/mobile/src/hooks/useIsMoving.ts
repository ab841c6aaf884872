import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

export function useIsMoving(): boolean {
  return useStore(useRuntime().vehicleMotion.store, (state) => state.isMoving);
}
