import type { Translation } from '../translation';
import type uk from '../uk/lock';

export default {
  title: 'PIN',
  invite: {
    title: 'Set a PIN',
    message: 'Without one, anyone who takes this device sees your details.',
    later: 'Not now',
  },
  required: 'This section opens only on a device with a PIN.',
  codeFirst: 'A PIN will open your duties, so first confirm who you are with a mailed code.',
  codeSent: 'Enter the confirmation code sent to {{email}}.',
  confirmCode: 'Confirm the code',
  choose: 'Choose six digits',
  repeat: 'Repeat the PIN',
  mismatch: 'The two did not match. Start again.',
  saved: 'Your PIN is set',
  demo: 'Use the demo PIN {{pin}}',
  enter: 'Enter your PIN',
  enterPresent: 'Enter your current PIN',
  wrong: 'Wrong PIN',
  triesLeft_one: '{{count}} try left',
  triesLeft_other: '{{count}} tries left',
  thenErased: 'Then your documents are erased from this device. Signing in again needs a network.',
  forgot: {
    action: 'Forgot PIN',
    title: 'Erase your documents from this device?',
    message:
      'A PIN cannot be recovered. Sign in again with a mailed code, and choose a new one. Anything waiting to be sent is kept.',
    confirm: 'Erase and sign in again',
  },
  change: 'Change PIN',
  whenAsked: 'Asked at each start, and after {{minutes}} minutes away',
  biometrics: {
    title: 'Fingerprint or face',
    hint: 'Quicker than the PIN, but a captor can force either',
    prompt: 'Confirm that it is you',
  },
} satisfies Translation<typeof uk>;
