import { create } from 'zustand';

/** Whether our server answered the last request. The system's own opinion is often wrong. */
export const useConnection = create<{ online: boolean }>(() => ({ online: true }));

export function noteConnection(online: boolean): void {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}
