import { z } from 'zod';
import { MAX_PAGES_PER_PART } from '../trust/part';
import { MAX_MARK } from '../trust/records';

const mark = z.coerce.number().int().min(0).max(MAX_MARK).optional();

export const partQuery = z.object({
  upTo: mark.describe('The mark of the newest page wanted; by default the last page'),
  after: mark.describe('The mark of the newest page held below it'),
  afterFull: mark.describe('The mark of the newest full page held below it'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGES_PER_PART).default(MAX_PAGES_PER_PART),
});
