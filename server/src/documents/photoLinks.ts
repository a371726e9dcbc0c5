import type { Services } from '../platform/services';

const PURPOSE = 'photo link';
const LIFE_MS = 5 * 60_000;

/** A link that needs no sign-in, soon expires, and does not show whose photo it is. */
export function photoUrlOf({ secrets, clock }: Services, userId: string): string {
  const grant = Buffer.from(`${userId} ${clock.now().getTime() + LIFE_MS}`);
  return `/api/photos/${secrets.seal(PURPOSE, grant).toString('base64url')}`;
}

/** The member whose photo the link opens; null if it is forged or has expired. */
export function readPhotoLink({ secrets, clock }: Services, link: string): string | null {
  const grant = secrets.unseal(PURPOSE, Buffer.from(link, 'base64url'));
  const [userId, expiresAt] = grant?.toString().split(' ') ?? [];
  return userId && Number(expiresAt) > clock.now().getTime() ? userId : null;
}
