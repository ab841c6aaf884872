import { useStore } from 'zustand';

import type { DriveView } from '../application/route-risk/driveMonitor';
import { useRuntime } from './useRuntime';

/** The running drive, or null. It changes with every fix. */
export function useDriveView(): DriveView | null {
  return useStore(useRuntime().routeRisk.drive.store, (state) => state.view);
}

export function useIsDriving(): boolean {
  return useStore(useRuntime().routeRisk.drive.store, (state) => state.view !== null);
}
