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
 */
export const EDITOR_RESOURCES = ['posts', 'courses', 'surveys', 'offers', 'statistics'] as const;
export type EditorResource = (typeof EDITOR_RESOURCES)[number];

export type Saved<Input> = Input & { id: string };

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

export function requiredText(maxLength: number): z.ZodString {
  return textField(maxLength, { tidy: (text) => text.trim() }).min(1);
}

export const title = requiredText(200);
export const markdown = requiredText(20_000);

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

export const questionFields = {
  /** The server gives it, and ignores one that is sent. */
  id: z.uuid().optional(),
  text: requiredText(500),
  options: z.array(requiredText(200)).max(MAX_OPTIONS),
};
