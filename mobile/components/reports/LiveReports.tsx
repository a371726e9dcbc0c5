export function LiveReports(): null {
  return null;
}
