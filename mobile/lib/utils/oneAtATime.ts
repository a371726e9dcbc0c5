/**
 * Never runs `task` twice at once. Calls made during a run share one further run, since the one
 * under way may have read its input before whatever prompted them.
 */
export function oneAtATime<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<Result> | null = null;
  let waiting: Promise<Result> | null = null;

  const start = (): Promise<Result> => {
    waiting = null;
    running = task().finally(() => {
      running = null;
    });
    return running;
  };

  return () => waiting ?? (running ? (waiting = running.then(start, start)) : start());
}
