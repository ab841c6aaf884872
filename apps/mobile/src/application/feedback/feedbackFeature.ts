import type { Core, Feature } from '../core';

export type FeedbackFeature = Feature;

export function createFeedbackFeature(_core: Core): FeedbackFeature {
  return {};
}
