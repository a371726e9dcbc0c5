import { findInList, type Authority } from '../pass/judge';
import type { IssuerKey, Trust } from '../pass/trust';
import { lastPageOf, type Head, type Page } from './records';

/** By mark. */
export type Pages = ReadonlyMap<number, Page>;

/** All that a phone knows of keys and withdrawals. */
export interface HeldList {
  keys: readonly IssuerKey[];
  /** The server's time at the last contact: the clock's floor. */
  issuedAt: number;
  /** The latest head of which every page is stored. It gives the list's age. */
  head: Head | null;
  fetched: Pages;
  /** Kept apart, so that a sync believes only the server. */
  handed: Pages;
  /** A list that version 0.1.0 stored, until the first whole sync. */
  inherited: Trust | null;
}

/** What a phone judges by. */
export interface PhoneTrust extends Authority {
  /** Unix seconds. Every withdrawal up to then is stored. */
  completeAt: number;
}

export interface Chain {
  /** Newest first, as far as they are held. */
  pages: Page[];
  /** The newest page that is not. */
  gap: Pick<Page, 'number' | 'mark'> | null;
}

export const EMPTY_LIST: HeldList = {
  keys: [],
  issuedAt: 0,
  head: null,
  fetched: new Map(),
  handed: new Map(),
  inherited: null,
};

export function withPages(pages: Pages, more: Iterable<Page>): Pages {
  const all = new Map(pages);
  for (const page of more) all.set(page.mark, page);
  return all;
}

export function pagesOf({ fetched, handed }: HeldList): Page[] {
  return [...fetched.values(), ...handed.values()];
}

export function findPage({ fetched, handed }: HeldList, mark: number): Page | undefined {
  return fetched.get(mark) ?? handed.get(mark);
}

/**
 * Walks back from a head. Marks decide, not numbers: a restored database gives the numbers that it
 * lost to other withdrawals, but never their marks.
 */
export function chainOf(head: Head, find: (mark: number) => Page | undefined): Chain {
  const pages: Page[] = [];
  for (let number = lastPageOf(head), { mark } = head; number >= head.firstPage; number--) {
    const page = find(mark);
    if (page?.number !== number) return { pages, gap: { number, mark } };
    pages.push(page);
    mark = page.previous;
  }
  return { pages, gap: null };
}

export function holdsAllOf(list: HeldList, head: Head): boolean {
  return !chainOf(head, (mark) => findPage(list, mark)).gap;
}

/** Null while the phone has never had a whole list. */
export function completeAtOf({ head, inherited }: HeldList): number | null {
  return (head ?? inherited)?.issuedAt ?? null;
}

/** Null until a first list is whole: part of one would call withdrawn passes valid. */
export function trustOf(list: HeldList): PhoneTrust | null {
  const completeAt = completeAtOf(list);
  if (completeAt === null) return null;
  // Searched one by one: sorting them together would cost a phone seconds at every start.
  const runs = [...pagesOf(list), ...(list.inherited ? [list.inherited] : [])];
  return {
    issuedAt: list.issuedAt,
    keys: list.keys,
    completeAt,
    findPass: (pass) => findInList(runs, pass),
  };
}
