import type { User } from '@companion/core/api/account';
import { useState } from 'react';
import { create } from 'zustand';

interface SessionState {
  user: User | null;
  /** `unreadable` and `tooNew` leave what is stored untouched, and say nothing of who is signed in. */
  storage: 'opening' | 'open' | 'unreadable' | 'tooNew';
  /** The server ended the last sign-in; the sign-in screen says so. */
  endedByServer: boolean;
}

export const useSession = create<SessionState>(() => ({
  user: null,
  storage: 'opening',
  endedByServer: false,
}));

/** For signed-in screens. It keeps answering while such a screen leaves after a sign-out. */
export function useUser(): User {
  const user = useSession((state) => state.user);
  const [userAtMount] = useState(user);
  const known = user ?? userAtMount;
  if (!known) throw new Error('useUser() is for screens behind the sign-in');
  return known;
}
