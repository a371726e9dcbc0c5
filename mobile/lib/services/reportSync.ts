export async function syncReports(): Promise<void> {}
