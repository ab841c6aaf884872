import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { canTrackLocation, type LocationAccess, type Position } from '../../domain/location';
import { useRuntime } from '../useRuntime';
import { useRefetchOnCatchUp } from './queryEffects';

export type LocationProblem = Exclude<LocationAccess, 'foreground' | 'background'> | 'noFix';

export interface OwnPosition {
  /** The last known position. It and `problem` are both null while the first fix is pending. */
  position: Position | null;
  problem: LocationProblem | null;
}

/** Requests a fix every `intervalMs` while the screen is focused. Never shows a system prompt. */
export function useOwnPosition(intervalMs: number): OwnPosition {
  const { locationFeed } = useRuntime();
  const access = useStore(locationFeed.store, (state) => state.access);
  const isFocused = useIsFocused();
  const fixQuery = useQuery({
    queryKey: ['ownPosition'],
    queryFn: async (): Promise<OwnPosition> => {
      const fix = await locationFeed.getCurrentFix();
      return { position: locationFeed.store.getState().lastFix, problem: fix ? null : 'noFix' };
    },
    enabled: isFocused && canTrackLocation(access),
    refetchInterval: intervalMs,
  });
  useRefetchOnCatchUp(fixQuery);

  if (!canTrackLocation(access)) return { position: null, problem: access };
  return fixQuery.data ?? { position: null, problem: null };
}
