import type { z } from 'zod';
import { i18n } from '@/lib/utils/i18n';

const FORMATS: Record<string, 'form.email' | 'form.url' | 'form.date'> = {
  email: 'form.email',
  url: 'form.url',
  date: 'form.date',
};

/** Words a broken rule for the user, so that the schemas shared with the server need no text. */
export function issueMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'invalid_value') return i18n.t('form.choose');
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return i18n.t('form.required');
  }
  switch (issue.code) {
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'string') return i18n.t('form.tooShort', { count: limit });
      return i18n.t('form.atLeast', { limit });
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'string') return i18n.t('form.tooLong', { count: limit });
      return i18n.t('form.atMost', { limit });
    }
    case 'invalid_format':
      return i18n.t(FORMATS[issue.format] ?? 'form.invalid');
    default:
      return i18n.t('form.invalid');
  }
}
