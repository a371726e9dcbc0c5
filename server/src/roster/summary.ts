import type { ImportRun } from '../imports/run';

/** A summary's line, or none when there is nothing to count. */
export function counted(heading: string, count: number): string[] {
  return count > 0 ? [`${heading}: ${count}.`] : [];
}

export function listed(heading: string, lines: string[]): string[] {
  return counted(heading, lines.length).concat(lines);
}

export function listedAsReplaced({ restoreReplaced }: ImportRun, lines: string[]): string[] {
  const heading = restoreReplaced
    ? 'Restored, though replaced before'
    : 'Held back as replaced, which --restore-replaced would take';
  return listed(heading, lines);
}
