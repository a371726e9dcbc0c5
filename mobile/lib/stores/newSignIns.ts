import { signInNotice, type SignInNotice } from '@companion/core/api/account';
import { z } from 'zod';
import { create } from 'zustand';
import { declareStored } from './storage/declare';

export const storedNewSignIns = declareStored({
  name: 'newSignIns',
  owner: 'signIn',
  schema: z.object({ lastNumber: z.int(), unread: z.array(signInNotice) }),
  version: 1,
});

/** The member's sign-ins on other devices that they have not yet acknowledged here. */
export const useNewSignIns = create<{ unread: SignInNotice[] }>(() => ({ unread: [] }));
