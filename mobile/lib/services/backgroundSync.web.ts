/** A closed page runs nothing: a browser syncs only while the app is open. */
export async function scheduleBackgroundSync(): Promise<void> {}
