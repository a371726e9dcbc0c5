let last = { time: 0, byDate: Date.now(), byUptime: performance.now() };

/**
 * Milliseconds that only go forward. The date can be turned back, and uptime stands still while a
 * device sleeps, so whichever of them has moved more is believed.
 */
export function steadyTime(): number {
  const [byDate, byUptime] = [Date.now(), performance.now()];
  const step = Math.max(byDate - last.byDate, byUptime - last.byUptime, 0);
  last = { time: last.time + step, byDate, byUptime };
  return last.time;
}
