export type EntitlementName = 'checkin' | 'eld';
export type CycleRule = '70/8' | '60/7';

export interface Driver {
  id: string;
  email: string;
  name: string;
  fleetId: string;
  entitlements: EntitlementName[];
  entitlementExpiries: { name: EntitlementName; expiresAt: string }[];
  /** IANA time zone of the home terminal. */
  timezone: string;
  eldProfile: {
    firstName: string;
    lastName: string;
    eldUsername: string;
    licenseNumber: string;
    licenseState: string;
    isExempt: boolean;
    allowsPersonalConveyance: boolean;
    allowsYardMove: boolean;
  };
  fleet: {
    carrierName: string;
    usdotNumber: string;
    mainOfficeAddress: string;
    homeTerminalAddress: string;
    cycleRule: CycleRule;
  };
}

/** Applies the expiries to a cached Driver record, so that a tool locks offline too. */
export function getActiveEntitlements(driver: Driver, nowMs: number): EntitlementName[] {
  return driver.entitlements.filter((name) => {
    const expiry = driver.entitlementExpiries.find((candidate) => candidate.name === name);
    return !expiry || nowMs < Date.parse(expiry.expiresAt);
  });
}

export function hasHeldEntitlement(driver: Driver, name: EntitlementName): boolean {
  return (
    driver.entitlements.includes(name) ||
    driver.entitlementExpiries.some((expiry) => expiry.name === name)
  );
}
