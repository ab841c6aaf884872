import type { UseQueryResult } from '@tanstack/react-query';

import { readBody } from '../../api/client';
import type { Vehicle } from '../../domain/recorder/vehicle';
import { useEntitlement } from '../useEntitlement';
import { useServerQuery } from '../useServerQuery';

/** The fleet's vehicles. The last list stays available offline. */
export function useVehicles(): UseQueryResult<Vehicle[]> {
  return useServerQuery('vehicles', [], (api) => readBody(api.GET('/vehicles')), {
    enabled: useEntitlement('eld'),
  });
}
