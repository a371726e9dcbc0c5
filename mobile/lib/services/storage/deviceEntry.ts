/* eslint-disable */
import { plainStore } from '@/lib/device/storage/plainStore';

/** To be deleted with its last caller. */
export function deviceEntry<Value>(name: string, _adopt: (value: Value) => void) {
  const write = (value: Value) => plainStore.set(`device.${name}`, JSON.stringify(value));
  return { read: () => plainStore.get(`device.${name}`), write, writeQuietly: write };
}
