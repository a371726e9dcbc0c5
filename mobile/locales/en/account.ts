import type { Translation } from '../translation';
import type uk from '../uk/account';

export default {
  errors: {
    unreachable: 'The server cannot be reached. Check your connection and try again.',
    storage: 'Could not save on this device. Free up some space and try again.',
    signedOut: 'You are signed out. Sign in again.',
    unexpected: 'Something went wrong. Try again.',
  },
  languages: { uk: 'Українська', en: 'English' },
  signIn: {
    title: 'Sign in',
    intro: 'Enter the details from your service record. We will send you a one-time code.',
    serviceNumber: 'Service number',
    email: 'Email',
    sendCode: 'Send code',
    haveCode: 'I already have a code',
    verify: 'Verify without an account',
    codeTitle: 'Enter the code',
    codeSent: 'Look for it at {{email}}. Any code from the last 10 minutes works.',
    code: 'Code from the email',
    codeFormat: 'Enter the {{digits}} digits from the email',
    action: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
    notFoundHint: 'You entered {{serviceNumber}} and {{email}}. Both must match your record.',
    changeDetails: 'Change the details',
    endedTitle: 'You were signed out on this device',
    ended: 'Its documents were erased. Sign in again: anything waiting to be sent is kept.',
  },
  demo: {
    title: 'Demo',
    message:
      'All people and documents are invented, and so are the statistics. Contract terms are illustrations, not legal advice. Pick a person below.',
    people: 'Sign in as',
    mailbox: 'Demo mailbox: {{code}}',
    mailboxHint: 'The demo sends no real mail.',
    useCode: 'Use this code',
  },
  storage: {
    title: 'Could not open the secure storage',
    locked: 'Nothing was erased. Unlock the device and try again.',
    tooNew: 'A newer version of the app saved this data. Update the app.',
    insecure:
      'A browser encrypts data only at https:// addresses and on localhost. Open the app at one of those.',
    erase: 'Erase and sign in again',
    eraseTitle: 'Erase the data on this device?',
    eraseMessage: 'Saved documents and anything unsent will be lost. Signing in needs a network.',
  },
  settings: {
    title: 'Settings',
    recordHint: 'Your unit keeps these details. Ask its personnel office to correct them.',
    language: 'Language',
    thisDevice: 'This device',
    night: 'Night mode',
    nightHint: 'Do not raise the brightness while a QR code shows',
    nightInBrowser: 'Do not raise the brightness for a QR code. A browser never does.',
  },
  devices: {
    title: 'Devices',
    unnamed: 'Unknown device',
    times: 'Signed in {{signedIn}}\nLast used {{lastUsed}}',
    remove: 'Remove',
    removeNamed: 'Remove {{name}}',
    removeTitle: 'Remove “{{name}}”?',
    removeMessage: 'It will be signed out, and its QR codes withdrawn.',
    removed: 'Device removed',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out on this device?',
    message: 'Your documents and all saved data will be erased from it.',
    offline:
      'There is no connection now. Without one you cannot sign in again or show your document.',
    unsent_one: '{{count}} unsent item will be lost.',
    unsent_other: '{{count}} unsent items will be lost.',
  },
} satisfies Translation<typeof uk>;
