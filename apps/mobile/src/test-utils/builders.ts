import type { Driver } from '../domain/driver';

/** Friday, January 8, 2027, 2:12 PM in the test driver's time zone. */
export const TEST_START_MS = Date.parse('2027-01-08T14:12:00-06:00');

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

/** A PNG of one black pixel. */
export const TEST_SIGNATURE =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR4nGNgYGD4DwABBAEAX+XDSwAAAABJRU5ErkJggg==';
