import type { EditorResource } from '@companion/core/api/editing';
import type { Answers } from '@companion/core/surveys/answers';
import { z } from 'zod';
import { declareStored, keyed, type Stored } from './storage/declare';

const storedAnswers = declareStored({
  name: 'answers',
  owner: 'member',
  schema: z.record(z.string(), z.union([z.array(z.int()), z.int(), z.string()])),
  version: 1,
});

/** What has been answered so far, in the survey or the course's test with this id. */
export const typedAnswersOf = (id: string): Stored<Answers, 'member'> => keyed(storedAnswers, id);

/** A form of the console that has not been saved. */
export interface EntryDraft<Entry> {
  id: string;
  /** The saved entry that the typing began from, unless it is a new one. */
  base?: { entry: Entry; version: string };
  values: Entry;
}

// Not the entry's own schema: what is unfinished or wrong must be kept just as it was typed.
const fields = z.record(z.string(), z.unknown());

const storedEntryDraft = declareStored({
  name: 'entryDraft',
  owner: 'member',
  schema: z.object({
    id: z.string(),
    base: z.object({ entry: fields, version: z.string() }).optional(),
    values: fields,
  }) as z.ZodType,
  version: 1,
});

export const entryDraftOf = <Entry>(
  name: EditorResource,
  id = 'new',
): Stored<EntryDraft<Entry>, 'member'> =>
  keyed(storedEntryDraft as Stored<EntryDraft<Entry>, 'member'>, `${name}:${id}`);

export const CONTENT_TYPING: Stored<unknown, 'member'>[] = [storedAnswers, storedEntryDraft];
