import type { QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import { create } from 'zustand';
import { declareStored } from './storage/declare';

const OUTBOX_KINDS = ['report', 'survey', 'lesson'] as const;
export type OutboxKind = (typeof OUTBOX_KINDS)[number];

/** A POST that the server applies once, however often it arrives. */
export interface OutboxWrite<Body = unknown, Shown = unknown> {
  /** What the write is about. It replaces a refused write with the same id. */
  id: string;
  kind: OutboxKind;
  path: string;
  body: Body;
  /** What screens need to describe it, beyond the body. Never sent. */
  shown?: Shown;
  /** The queries that are out of date once it has arrived. */
  refreshes: QueryKey;
}

export interface OutboxItem<Body = unknown, Shown = unknown> extends OutboxWrite<Body, Shown> {
  queuedAt: string;
  /** It has left the phone with no answer yet, so only the server knows whether it arrived. */
  mayHaveArrived: boolean;
  /** Set when the server said no: the item is "Not sent", and is not tried again. */
  refusal: { code: string; message: string } | null;
}

const outboxItem: z.ZodType<OutboxItem> = z.object({
  id: z.string(),
  kind: z.enum(OUTBOX_KINDS),
  path: z.string(),
  body: z.unknown(),
  shown: z.unknown().optional(),
  refreshes: z.array(z.unknown()),
  queuedAt: z.string(),
  mayHaveArrived: z.boolean(),
  refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
});

/** Oldest first. Absent when empty. */
export const storedOutbox = declareStored({
  name: 'outbox',
  owner: 'member',
  schema: z.array(outboxItem),
  version: 1,
});

interface OutboxView {
  /** Whose items these are; null until they have been read from the vault. */
  userId: string | null;
  items: OutboxItem[];
  /** Why the last attempt left something unsent, in the user's language. */
  delay: string | null;
}

/** What screens draw. The vault holds the outbox itself. */
export const useOutboxView = create<OutboxView>(() => ({ userId: null, items: [], delay: null }));
