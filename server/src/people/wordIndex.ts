/** Finds entries by the starts of their words, in the order in which they were added. */
export class WordIndex {
  private readonly entries: { id: string; text: string }[] = [];
  /** For each pair of adjacent characters, the places of the entries that have it. */
  private readonly placesByPair = new Map<number, number[]>();

  get size(): number {
    return this.entries.length;
  }

  add(id: string, words: string): void {
    const text = ` ${words}`;
    const place = this.entries.push({ id, text }) - 1;
    for (const pair of pairsIn(text)) {
      const places = this.placesByPair.get(pair);
      if (!places) this.placesByPair.set(pair, [place]);
      else if (places.at(-1) !== place) places.push(place);
    }
  }

  /** The ids of the entries that have a word for each of the starts, a batch at a time. */
  *find(starts: string[], batchSize: number, afterId?: string): Generator<string[]> {
    const wanted = starts.map((start) => ` ${start}`);
    const candidates = wanted
      .flatMap(pairsIn)
      .map((pair) => this.placesByPair.get(pair) ?? [])
      .reduce((fewest, places) => (places.length < fewest.length ? places : fewest));
    const passed = afterId ? candidates.findIndex((at) => this.entries[at]?.id === afterId) : -1;

    let batch: string[] = [];
    for (const place of candidates.slice(passed + 1)) {
      const { id, text } = this.entries[place]!;
      if (wanted.every((start) => text.includes(start))) batch.push(id);
      if (batch.length === batchSize) {
        yield batch;
        batch = [];
      }
    }
    if (batch.length > 0) yield batch;
  }
}

function pairsIn(text: string): number[] {
  const pairs = [];
  for (let at = 1; at < text.length; at++) {
    pairs.push((text.charCodeAt(at - 1) << 16) | text.charCodeAt(at));
  }
  return pairs;
}
