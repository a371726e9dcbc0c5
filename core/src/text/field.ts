import { z } from 'zod';
import { limitMarks } from './marks';

/** How many times its limit a text may be before tidying takes out its spaces and line ends. */
const UNTIDY_FACTOR = 4;

interface TextRules {
  /** Gives the stored form, to which the limit applies. */
  tidy?: (text: string) => string;
  /** The message for a value that is not text. */
  missing?: string;
  /** The message for text past the limit. */
  tooLong?: string;
}

/**
 * Every text that comes from outside is declared with this. Text that is too long is refused before
 * `tidy` or any check chained after it runs, which a plain `.max()` does not ensure.
 */
export function textField(
  maxLength: number,
  { tidy, missing, tooLong }: TextRules = {},
): z.ZodString {
  const refusal = { abort: true, error: tooLong };
  const bounded = (limit: number): z.ZodString =>
    z.string({ error: missing }).max(limit, refusal).overwrite(limitMarks);
  if (!tidy) return bounded(maxLength);
  return bounded(maxLength * UNTIDY_FACTOR)
    .overwrite(tidy)
    .max(maxLength, refusal);
}
