// Crashlytics has no browser SDK: the web app reports to its own console only.

export function markCrashReports(): void {}

export function reportError(error: unknown): void {
  console.error(error);
}
