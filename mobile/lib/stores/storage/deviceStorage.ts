import { plainStore } from '@/lib/device/storage/plainStore';
import { openShelf } from './shelf';

/** For the values that the device owns. Personal ones go through `requireSession().vault`. */
export const deviceStorage = openShelf<'device'>(({ name }) => ({
  store: plainStore,
  entry: `device.${name}`,
}));
