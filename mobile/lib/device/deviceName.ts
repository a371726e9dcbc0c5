import { Platform } from 'react-native';

/** How this phone appears in the member's list of devices: its model, never the name its owner gave it. */
export function describeDevice(): string | undefined {
  if (Platform.OS === 'android') return `${Platform.constants.Brand} ${Platform.constants.Model}`;
  if (Platform.OS === 'ios')
    return `${Platform.isPad ? 'iPad' : 'iPhone'}, iOS ${Platform.Version}`;
  return undefined;
}
