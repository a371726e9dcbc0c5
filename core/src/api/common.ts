import { z } from 'zod';
import { textField } from '../text/field';

export const isoTime = z.iso.datetime();
export const isoDate = z.iso.date();

export const errorReply = z.object({ code: z.string(), message: z.string() });
export type ErrorReply = z.infer<typeof errorReply>;

/** An id that the caller makes, in the form in which the database gives it back. */
export const givenId = z.uuid({ abort: true }).toLowerCase();

export const idParams = z.object({ id: z.uuid() });
export const cursorQuery = z.object({ cursor: textField(400).optional() });

/** In a query string, `type=` means the same as no `type`. */
export function filter<Value extends z.ZodType>(
  value: Value,
): z.ZodOptional<z.ZodUnion<[Value, z.ZodType<undefined, ''>]>> {
  return value.or(z.literal('').transform(() => undefined)).optional();
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
