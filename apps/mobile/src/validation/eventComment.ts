import * as v from 'valibot';

const MAX_COMMENT_LENGTH = 1000;

export const eventCommentSchema = v.object({
  text: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('Write what happened first'),
    v.maxLength(MAX_COMMENT_LENGTH, `Shorten your comment to ${MAX_COMMENT_LENGTH} characters`),
  ),
});
