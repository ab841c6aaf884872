import type { Core, Feature } from '../core';
import type { DutyLogFeature } from '../duty-log/dutyLogFeature';
import type { RecorderFeature } from '../recorder/recorderFeature';

export type RoadsideFeature = Feature;

export function createRoadsideFeature(
  _core: Core,
  _dutyLog: DutyLogFeature,
  _recorder: RecorderFeature,
): RoadsideFeature {
  return {};
}
