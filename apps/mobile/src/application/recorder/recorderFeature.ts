import type { Core, Feature } from '../core';
import type { DutyLogFeature } from '../duty-log/dutyLogFeature';

export type RecorderFeature = Feature;

export function createRecorderFeature(_core: Core, _dutyLog: DutyLogFeature): RecorderFeature {
  return {};
}
