export async function drainOutbox(): Promise<void> {}

export async function countUnsent(): Promise<number> {
  return 0;
}
