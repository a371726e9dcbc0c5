import type { Tabs } from '@/lib/device/storage/types';

const channel = new BroadcastChannel('vault');

export const tabs: Tabs = {
  exclusively: async (name, task) => navigator.locks.request(name, task),
  announce: (topic, value) => channel.postMessage({ topic, value }),
  listen(topic, listener) {
    const onMessage = ({ data }: MessageEvent) => data.topic === topic && listener(data.value);
    channel.addEventListener('message', onMessage);
    return () => channel.removeEventListener('message', onMessage);
  },
};
