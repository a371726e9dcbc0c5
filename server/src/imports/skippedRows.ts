const MAX_ROWS_LISTED = 100;

/** Counts the rows that are no entries, by what they are instead. */
export class SkippedRows {
  private readonly kinds = new Map<string, { count: number; rows: number[] }>();

  add(kind: string, row: number): void {
    const found = this.kinds.get(kind) ?? { count: 0, rows: [] };
    this.kinds.set(kind, found);
    if (++found.count <= MAX_ROWS_LISTED) found.rows.push(row);
  }

  describe(fileName: string): string[] {
    return [...this.kinds].map(([kind, { count, rows }]) => {
      const listed = `${count === 1 ? 'row' : 'rows'} ${rows.join(', ')}`;
      const more = count > rows.length ? ' and more' : '';
      return `Skipped ${kind} of ${fileName}: ${count} (${listed}${more}).`;
    });
  }
}
