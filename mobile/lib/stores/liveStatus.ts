import { create } from 'zustand';

/** Whether the server's event stream is up. While it is not, open report screens poll. */
export const useLiveStatus = create<{ connected: boolean }>(() => ({ connected: false }));
