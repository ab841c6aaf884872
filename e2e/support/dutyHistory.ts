import type { ApiSchemas } from '../../apps/mobile/src/api/client';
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

/** The driver's duty records as a fleet system reads them, in the order of arrival. */
export async function readDutyRecords({
  driverExternalId,
  fleetApi,
}: Account): Promise<ApiSchemas['DutyRecord'][]> {
  const response = await fleetApi.get(`/fleet/drivers/${driverExternalId}/log`);
  const { events }: ApiSchemas['LogPage'] = await response.json();
  return events.filter((event) => event.type === 'status');
}

/** Proposes Off Duty in place of the newest record, starting `shiftMinutes` later than it. */
export async function proposeOffDuty(account: Account, shiftMinutes = 0): Promise<void> {
  const original = (await readDutyRecords(account)).findLast(({ origin }) => origin !== 'fleet');
  if (!original) throw new Error(`driver ${account.driverId} has no duty record`);
  await account.fleetApi.post(`/fleet/drivers/${account.driverExternalId}/log/proposals`, {
    data: {
      id: crypto.randomUUID(),
      editedFrom: original.id,
      status: 'OFF',
      startAt: new Date(Date.parse(original.startAt) + shiftMinutes * 60_000),
      note: 'Released from duty at the dock',
      proposedBy: { firstName: 'Safety', lastName: 'Office', eldUsername: 'safety' },
    },
  });
}
