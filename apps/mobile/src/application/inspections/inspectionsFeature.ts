import type { Core, Feature } from '../core';

export type InspectionsFeature = Feature;

export function createInspectionsFeature(_core: Core): InspectionsFeature {
  return {};
}
