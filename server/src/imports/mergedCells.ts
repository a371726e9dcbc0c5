import type { RawCell } from './cells';

const MERGED = /<(?:\w+:)?mergeCell\s[^<>]*?\bref=["']([A-Z]+)(\d+):[A-Z]+(\d+)/g;

/** The left column of a merged cell, and its rows, all counted from 1. */
export interface Merge {
  column: number;
  top: number;
  bottom: number;
}

export function columnNumber(letters: string): number {
  return [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
}

export function mergesIn(sheetXml: string): Merge[] {
  return Array.from(sheetXml.matchAll(MERGED), ([, letters = '', top, bottom]) => ({
    column: columnNumber(letters),
    top: Number(top),
    bottom: Number(bottom),
  })).filter(({ top, bottom }) => top < bottom);
}

/** A cell merged down several rows speaks for each of them, but is stored only in the first. */
export function fillMerged(rows: RawCell[][], merges: Merge[]): void {
  for (const { column, top, bottom } of merges) {
    const value = rows[top - 1]?.[column - 1] ?? null;
    if (value === null) continue;
    for (const cells of rows.slice(top, bottom)) {
      // A row with nothing of its own only makes the one above it taller.
      if (cells.some((cell) => cell !== null)) cells[column - 1] = value;
    }
  }
}
