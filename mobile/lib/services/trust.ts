export async function syncTrust(): Promise<void> {}
