import * as v from 'valibot';

// 49 CFR 395 Appendix A, 7.6: an annotation has 4 to 60 characters.
export const adverseConditionsSchema = v.object({
  note: v.pipe(
    v.string(),
    v.trim(),
    v.minLength(4, 'Describe the conditions in at least 4 characters'),
    v.maxLength(60, 'Use at most 60 characters'),
  ),
});
