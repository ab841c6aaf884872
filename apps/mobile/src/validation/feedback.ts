import * as v from 'valibot';

const MAX_FEEDBACK_LENGTH = 2000;

export const feedbackSchema = v.object({
  feature: v.picklist(['route_risk', 'road_conditions'], 'Choose what your feedback is about'),
  rating: v.picklist([1, 2, 3, 4, 5], 'Choose a rating from 1 to 5 stars'),
  text: v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(MAX_FEEDBACK_LENGTH, `Shorten your comment to ${MAX_FEEDBACK_LENGTH} characters`),
  ),
});

export type FeedbackInput = v.InferOutput<typeof feedbackSchema>;
