let offset = 0;

export function now(): Date {
  return new Date(Date.now() + offset);
}

export function noteServerTime(ms: number): void {
  offset = ms - Date.now();
}

export async function loadClock(): Promise<void> {}
