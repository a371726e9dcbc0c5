import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { issueMessage } from './issueMessage';

// Zod would otherwise try to compile its parsers with `eval`, which the web app's CSP forbids.
z.config({ jitless: true, customError: issueMessage });

/** A form checked by a zod schema, with its errors in the user's language. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values, unknown, Output> {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}
