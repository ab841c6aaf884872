import type { Core, Feature } from '../core';
import type { DutyLogFeature } from '../duty-log/dutyLogFeature';

export type HoursFeature = Feature;

export function createHoursFeature(_core: Core, _dutyLog: DutyLogFeature): HoursFeature {
  return {};
}
