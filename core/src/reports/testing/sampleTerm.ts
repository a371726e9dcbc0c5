import type { ContractTerm } from '../terms';

/** A term that is open to everyone, but for what the test changes. */
export function sampleTerm(change: Partial<ContractTerm> = {}): ContractTerm {
  return {
    id: 'sample-12',
    version: 1,
    months: 12,
    title: { uk: 'Річний', en: 'One year' },
    conditions: { uk: 'Умови', en: 'Conditions' },
    active: true,
    availableFrom: null,
    availableTo: null,
    rankCategories: ['private', 'nco', 'officer'],
    minAge: null,
    maxAge: null,
    ageLimit: null,
    minDeferralMonths: 0,
    ...change,
  };
}
