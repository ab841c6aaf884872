import type { Driver } from '../../domain/driver';

export function buildDriver(overrides: Partial<Driver> = {}): Driver {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'driver@example.com',
    name: 'Test Driver',
    fleetId: '00000000-0000-4000-8000-0000000000f1',
    entitlements: ['checkin', 'eld'],
    entitlementExpiries: [],
    timezone: 'America/Chicago',
    eldProfile: {
      firstName: 'Test',
      lastName: 'Driver',
      eldUsername: 'testdriver',
      licenseNumber: 'D1234567',
      licenseState: 'IL',
      isExempt: false,
      allowsPersonalConveyance: true,
      allowsYardMove: true,
    },
    fleet: {
      carrierName: 'Example Freight',
      usdotNumber: '1234567',
      mainOfficeAddress: '100 Example Way, Joliet, IL 60431',
      homeTerminalAddress: '200 Example Way, Joliet, IL 60431',
      cycleRule: '70/8',
    },
    ...overrides,
  };
}

export const FIRST_DRIVER = buildDriver();
export const SECOND_DRIVER = buildDriver({
  id: '00000000-0000-4000-8000-000000000002',
  email: 'second@example.com',
  name: 'Second Driver',
});

export function buildDriverWithEldExpiry(expiresAtMs: number): Driver {
  const expiresAt = new Date(expiresAtMs).toISOString();
  return buildDriver({ entitlementExpiries: [{ name: 'eld', expiresAt }] });
}
