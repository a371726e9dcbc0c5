import type { Language } from '@companion/core/people/language';
import { contractOrder, type ContractOrder } from '@companion/core/reports/order';
import { z } from 'zod';
import { inWords } from './reportForm';

/** The server's own schema, with each refusal in words beside its field. */
export function orderFormSchema(language: Language): z.ZodType<ContractOrder, ContractOrder> {
  return z.custom<ContractOrder>().transform((values, issues) => {
    const { data, error } = contractOrder.safeParse(values);
    for (const { path, message } of error?.issues ?? []) {
      issues.addIssue({ code: 'custom', path, message: inWords(message, language) });
    }
    return data ?? z.NEVER;
  });
}
