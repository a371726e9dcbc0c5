export interface Turns {
  /** Runs the tasks of one name in order, each once the one before it has ended. Not re-entrant. */
  take<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
  /** Resolves once every task given so far has ended. */
  idle(): Promise<void>;
}

export function takingTurns(): Turns {
  const lastOf = new Map<string, Promise<void>>();
  return {
    take(name, task) {
      const result = (lastOf.get(name) ?? Promise.resolve()).then(task);
      const forget = () => void (lastOf.get(name) === ended && lastOf.delete(name));
      const ended = result.then(forget, forget);
      lastOf.set(name, ended);
      // A promise of the caller's own, so that a failure which nobody handles still counts as one.
      return result.then((value) => value);
    },
    async idle() {
      await Promise.all(lastOf.values());
    },
  };
}
