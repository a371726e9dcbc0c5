const SPACE = 0x20;

/** Finds entries by the starts of their words, in the order in which they were added. */
export class WordIndex {
  private readonly entries: { id: string; text: string }[] = [];
  private readonly placesByTrigram = new Map<number, number[]>();

  get size(): number {
    return this.entries.length;
  }

  add(id: string, words: string): void {
    const text = ` ${words}`;
    const place = this.entries.push({ id, text }) - 1;
    for (const trigram of trigramsIn(text)) {
      const places = this.placesByTrigram.get(trigram);
      if (!places) this.placesByTrigram.set(trigram, [place]);
      else if (places.at(-1) !== place) places.push(place);
    }
  }

  /** The ids of the entries that have a word for each of the starts, a batch at a time. */
  *find(starts: string[], batchSize: number, afterId?: string): Generator<string[]> {
    const wanted = starts.map((start) => ` ${start}`);
    const candidates = wanted
      .flatMap(trigramsIn)
      .map((trigram) => this.placesByTrigram.get(trigram) ?? [])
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

/** Each character with up to two before it, back to the space that starts its word, as a number. */
function trigramsIn(text: string): number[] {
  const trigrams = [];
  let trigram = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    trigram = code === SPACE ? SPACE : ((trigram & 0xfffff) << 10) | (code & 0x3ff);
    trigrams.push(trigram);
  }
  return trigrams;
}
