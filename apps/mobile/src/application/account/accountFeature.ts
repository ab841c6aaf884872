import type { Core, Feature } from '../core';

export type AccountFeature = Feature;

export function createAccountFeature(_core: Core, _tools: Feature[]): AccountFeature {
  return {};
}
