import { whileRunning } from '../instance.web';
import type { TextStore } from './types';

export const plainStore: TextStore = {
  get: async (name) => localStorage.getItem(name),
  set: (name, text) => whileRunning(async () => localStorage.setItem(name, text)),
  remove: (names) =>
    whileRunning(async () => names.forEach((name) => localStorage.removeItem(name))),
  names: async () => Object.keys(localStorage),
};
