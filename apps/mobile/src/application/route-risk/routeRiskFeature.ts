import type { Core, Feature } from '../core';

export type RouteRiskFeature = Feature;

export function createRouteRiskFeature(_core: Core): RouteRiskFeature {
  return {};
}
