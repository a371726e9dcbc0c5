import { z } from 'zod';
import { textField } from '../text/field';

/**
 * The editor's routes are the same for each of these:
 *
 *     GET    /editor/RESOURCE?cursor=   a page of rows, unpublished ones too, newest first
 *     GET    /editor/RESOURCE/{id}      the input as saved, with its `id`
 *     POST   /editor/RESOURCE           input → 201, the input as saved
 *     PUT    /editor/RESOURCE/{id}      input → the input as saved
 *     DELETE /editor/RESOURCE/{id}      204
 *
 * One entry comes with an `ETag`. A `PUT` that sends it back as `If-Match` gets 409 `staleVersion`
 * if someone has saved something else since.
 */
export const EDITOR_RESOURCES = ['posts', 'courses', 'surveys', 'offers', 'statistics'] as const;
export type EditorResource = (typeof EDITOR_RESOURCES)[number];

export type Saved<Input> = Input & { id: string };

/** `GET /editor/surveys/{id}/count` and `/editor/offers/{id}/count`: responses, or codes issued. */
export const entryCount = z.object({ count: z.int() });
export type EntryCount = z.infer<typeof entryCount>;

export const MAX_COVER_MEGABYTES = 15;
export const MAX_COVER_BYTES = MAX_COVER_MEGABYTES * 1024 * 1024;

/** The messages of the inputs' own checks: keys that a form turns into its language. */
export type InputFault =
  | 'httpsLink'
  | 'videoNeeded'
  | 'linkNeeded'
  | 'twoOptionsNeeded'
  | 'oneCorrectNeeded'
  | 'correctNeeded'
  | 'lessonRepeated'
  | 'closesBeforeOpening';

export function fault(key: InputFault, ...path: string[]): { error: string; path: string[] } {
  return { error: key, path };
}

/** It may be empty, as in a course that is still being written. */
export function draftText(maxLength: number): z.ZodString {
  return textField(maxLength, { tidy: (text) => text.trim() });
}

export function requiredText(maxLength: number): z.ZodString {
  return draftText(maxLength).min(1);
}

export const draftTitle = draftText(200);
export const draftMarkdown = draftText(20_000);
export const title = draftTitle.min(1);
export const markdown = draftMarkdown.min(1);

const HTTPS_LINK = /^https:\/\/[^\s/\\@?#]+([/?#]\S*)?$/i;
const UPLOADED_FILE = /^\/api\/media\/[\w-]+$/;

/** A form's empty field means "none". */
const blankAsNull = textField(2000)
  .nullable()
  .overwrite((text) => text?.trim() || null);

const isHttpsLink = (text: string): boolean =>
  HTTPS_LINK.test(text) && z.url().safeParse(text).success;

export const optionalLink = blankAsNull.refine(
  (link) => link === null || isHttpsLink(link),
  fault('httpsLink'),
);

/** An HTTPS link, or the path that `POST /media` gave. */
export const optionalMediaLink = blankAsNull.refine(
  (link) => link === null || UPLOADED_FILE.test(link) || isHttpsLink(link),
  fault('httpsLink'),
);

export const MAX_OPTIONS = 10;
export const optionIndexes = z
  .array(
    z
      .int()
      .min(0)
      .max(MAX_OPTIONS - 1),
  )
  .max(MAX_OPTIONS);

const questionText = draftText(500);
const optionText = draftText(200);

export const draftQuestionFields = {
  /** The server gives it, and ignores one that is sent. */
  id: z.uuid().optional(),
  text: questionText,
  options: z.array(optionText).max(MAX_OPTIONS),
};

export const questionFields = {
  ...draftQuestionFields,
  text: questionText.min(1),
  options: z.array(optionText.min(1)).max(MAX_OPTIONS),
};
