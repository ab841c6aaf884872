import type { Core, Feature } from '../core';

export type DutyLogFeature = Feature;

export function createDutyLogFeature(_core: Core): DutyLogFeature {
  return {};
}
