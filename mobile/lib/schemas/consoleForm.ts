import type { InputFault } from '@companion/core/api/editing';
import { SLIPS, type SlipFinder } from '@companion/core/editing/slips';
import { z } from 'zod';
import { now } from '@/lib/services/clock';
import { usePreferences } from '@/lib/stores/preferences';
import { i18n } from '@/lib/utils/i18n';

const isFault = (message: string): message is InputFault =>
  i18n.exists(`console:faults.${message}`);

const textForNumber: z.core.$ZodErrorMap = ({ code, input }) =>
  code === 'invalid_type' && typeof input === 'string' ? 'wholeNumber' : undefined;

interface FormRules<Entry> {
  /** Takes out what the form keeps but no longer shows, which must not fail unseen. */
  dropHidden?: (values: Entry) => Entry;
  slips?: SlipFinder<Entry>;
}

/** The server's own rules as a form's schema, worded in the editor's language. */
export function consoleForm<Entry>(
  schema: z.ZodType<Entry>,
  { dropHidden = (values) => values, slips = () => [] }: NoInfer<FormRules<Entry>>,
): (saved?: Entry) => z.ZodType<Entry, Entry> {
  return (saved) =>
    z.custom<Entry>().transform((values, context) => {
      const parsed = schema.safeParse(dropHidden(values), { error: textForNumber });
      for (const { path, message } of parsed.error?.issues ?? []) {
        const worded = isFault(message) ? i18n.t(`console:faults.${message}`) : message;
        context.addIssue({ code: 'custom', path, message: worded });
      }
      if (!parsed.success) return z.NEVER;
      const { language } = usePreferences.getState();
      for (const { path, code } of slips(parsed.data, now(), saved)) {
        context.addIssue({ code: 'custom', path, message: SLIPS[code][language] });
      }
      return parsed.data;
    });
}
