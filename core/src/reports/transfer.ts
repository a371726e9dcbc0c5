/** The army corps that the simplified transfer leads to. */
export const TRANSFER_CORPS: readonly number[] = [16, 19];

export type TransferRefusal = 'unknownUnit' | 'ownUnit' | 'outsideCorps';

export function transferRefusal(
  target: { code: string; corps: number | null } | undefined,
  ownUnitCode: string,
): TransferRefusal | null {
  if (!target) return 'unknownUnit';
  if (target.code === ownUnitCode) return 'ownUnit';
  return target.corps !== null && TRANSFER_CORPS.includes(target.corps) ? null : 'outsideCorps';
}
