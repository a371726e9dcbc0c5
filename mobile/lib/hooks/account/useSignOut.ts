import { signOut } from '@/lib/services/account/signOut';

export function useSignOut(): () => Promise<void> {
  return signOut;
}
