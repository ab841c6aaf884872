import { useQuery } from '@tanstack/react-query';

import { MIN_MOVING_SPEED_MPS } from '../../domain/hazards/alertRules';
import { useRuntime } from '../useRuntime';

const POLL_INTERVAL_MS = 5000;

/**
 * Polls the GPS speed, because `useIsMoving` has no source outside Driving Mode and the ELD.
 * False without location permission, for which it never prompts.
 */
export function useIsPhoneMoving({ isEnabled }: { isEnabled: boolean }): boolean {
  const { locationFeed } = useRuntime();
  const { data: fix } = useQuery({
    queryKey: ['phoneMotionFix'],
    queryFn: locationFeed.getCurrentFix,
    enabled: isEnabled,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  return (fix?.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS;
}
