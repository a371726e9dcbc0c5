import { router } from 'expo-router';

/** Opens one of the member's reports from any screen, with their list beneath it. */
export function showOwnReport(id: string): void {
  router.navigate({ pathname: '/reports/[id]', params: { id } }, { withAnchor: true });
}

export function startRenewal(start: string): void {
  const params = { type: 'contract', start };
  router.navigate({ pathname: '/reports/new/[type]', params }, { withAnchor: true });
}
