import type { InputFault } from '@companion/core/api/editing';
import { z } from 'zod';
import { i18n } from '@/lib/utils/i18n';

const isFault = (message: string): message is InputFault =>
  i18n.exists(`console:faults.${message}`);

/**
 * The server's own schema as a form's, with its rules worded in the editor's language.
 * `dropHidden` takes out what the form keeps but no longer shows, which must not fail unseen.
 */
export function consoleForm<Entry>(
  schema: z.ZodType<Entry>,
  dropHidden: (values: Entry) => Entry = (values) => values,
): z.ZodType<Entry, Entry> {
  return z.custom<Entry>().transform((values, context) => {
    const parsed = schema.safeParse(dropHidden(values));
    if (parsed.success) return parsed.data;
    for (const { path, message } of parsed.error.issues) {
      const worded = isFault(message) ? i18n.t(`console:faults.${message}`) : message;
      context.addIssue({ code: 'custom', path, message: worded });
    }
    return z.NEVER;
  });
}
