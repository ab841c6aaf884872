import type { Core, Feature } from '../core';
import { startPushRegistration } from './pushRegistration';

export type AccountFeature = Feature;

export function createAccountFeature(core: Core, _tools: Feature[]): AccountFeature {
  return { start: async () => startPushRegistration(core) };
}
