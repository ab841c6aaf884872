import type { DutyStatus } from '../../apps/mobile/src/domain/eld/events';
import type { Account } from './fixtures';

/**
 * Stores consecutive periods, as in `[['OFF', 10], ['D', 4], ['ON', 0.5]]`. The last one reaches
 * the present and is the current status. Resolves to the ID of each period's record.
 */
export async function createDutyHistory(
  { driverId, fleetApi }: Account,
  periods: [status: DutyStatus, hours: number][],
): Promise<string[]> {
  const response = await fleetApi.post('/dev/duty-history', { data: { driverId, periods } });
  return response.json();
}
