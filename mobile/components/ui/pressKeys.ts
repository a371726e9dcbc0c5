import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const KEY_OF_ROLE: Record<string, string> = {
  link: 'Enter',
  radio: ' ',
  checkbox: ' ',
  switch: ' ',
};

/** The keys that a browser's users expect and react-native-web ignores. */
export function pressKeys(role: Role, disabled?: boolean | null): object {
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      if (disabled || event.key !== KEY_OF_ROLE[role] || event.target !== event.currentTarget)
        return;
      event.preventDefault();
      event.currentTarget.click();
    },
  };
}
