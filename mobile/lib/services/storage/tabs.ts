import type { Tabs } from '@/lib/device/storage/types';

const lastTasks = new Map<string, Promise<unknown>>();

export const tabs: Tabs = {
  exclusively(name, task) {
    const result = (lastTasks.get(name) ?? Promise.resolve()).then(task);
    lastTasks.set(name, Promise.allSettled([result]));
    return result;
  },
  announce: () => undefined,
  listen: () => () => undefined,
};
