import { z } from 'zod';
import { textField } from '../text/field';
import type { IsoDate } from '../time/kyiv';
import { plusMonths } from './calendar';
import { reportDate } from './payloads';
import { MAX_ORDER_NUMBER_LENGTH, type Refusal } from './refusals';
import { AGE_RULES, judgeAge, type AgeRule, type ContractTerm } from './terms';
import { tidyText } from './text';

const orderNumber = textField(MAX_ORDER_NUMBER_LENGTH, {
  // Every screen and print adds the sign itself.
  tidy: (text) =>
    tidyText(text)
      .replace(/\s+/g, ' ')
      .replace(/^[№ ]+/, ''),
  missing: 'orderNumberInvalid' satisfies Refusal,
  tooLong: 'orderNumberInvalid' satisfies Refusal,
}).min(1, 'orderNumberInvalid' satisfies Refusal);

/** The commander's order that gives an approved contract its real dates. */
export const contractOrder = z
  .object({ number: orderNumber, date: reportDate, start: reportDate, end: reportDate })
  .refine(({ start, end }) => start < end, {
    path: ['end'],
    error: 'endBeforeStart' satisfies Refusal,
  });
export type ContractOrder = z.output<typeof contractOrder>;

export type OrderDoubt = 'length' | AgeRule | 'datedAhead' | 'recordEndsLater';

export interface OrderCircumstances {
  term: ContractTerm;
  member: { birthDate: IsoDate; contractEnd: IsoDate | null };
  /** The entry that this one mends. */
  earlier: ContractOrder | null;
  today: IsoDate;
}

/** What a reviewer confirms before recording an order. The order prevails, so none is a refusal. */
export function doubtsAbout(
  order: Omit<ContractOrder, 'number'>,
  { term, member: { birthDate, contractEnd }, earlier, today }: OrderCircumstances,
): OrderDoubt[] {
  const ages = judgeAge(term, birthDate, order);
  const alreadyEntered = earlier !== null && [order.end, contractEnd].includes(earlier.end);
  const recordEndsLater = contractEnd !== null && contractEnd > order.end && !alreadyEntered;
  return [
    ...(order.end === plusMonths(order.start, term.months) ? [] : ['length' as const]),
    ...AGE_RULES.filter((rule) => ages[rule] === false),
    ...(order.date > today ? ['datedAhead' as const] : []),
    ...(recordEndsLater ? ['recordEndsLater' as const] : []),
  ];
}
