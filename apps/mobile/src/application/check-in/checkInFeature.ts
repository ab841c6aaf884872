import type { Core, Feature } from '../core';

export type CheckInFeature = Feature;

export function createCheckInFeature(_core: Core): CheckInFeature {
  return {};
}
