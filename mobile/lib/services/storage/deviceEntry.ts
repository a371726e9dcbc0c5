import AsyncStorage from '@react-native-async-storage/async-storage';
import { tabs } from './tabs';

/** JSON that holds nothing personal, so it is stored in the clear and outlasts a sign-out. */
export interface DeviceEntry<Value> {
  read(): Promise<string | null>;
  write(value: Value): Promise<void>;
  /** Tells no other tab. The only write for `adopt`, or tabs would answer each other without end. */
  writeQuietly(value: Value): Promise<void>;
}

/** `adopt` gets what other tabs write, so that this one neither goes by older facts nor stores them. */
export function deviceEntry<Value>(
  name: string,
  adopt: (value: Value) => void,
): DeviceEntry<Value> {
  const key = `device.${name}`;
  // The value travels with the message, which can outrun the write to localStorage.
  tabs.listen(key, (value) => adopt(value as Value));
  const writeQuietly = (value: Value) => AsyncStorage.setItem(key, JSON.stringify(value));
  return {
    read: () => AsyncStorage.getItem(key),
    write(value) {
      tabs.announce(key, value);
      return writeQuietly(value);
    },
    writeQuietly,
  };
}
