import type { Translation } from '../translation';
import type uk from '../uk/verify';

export default {
  title: 'Verify a document',
  aim: 'Point the camera at the QR code',
  aimAtPhoto: 'Ask for the photo code and point the camera at it',
  checking: 'Checking…',
  torch: 'Torch',
  scanNext: 'Scan next',
  scanPhoto: 'Scan the photo code',
  backToResult: 'Back to the result',
  typed: {
    open: 'Enter a code',
    useCamera: 'Scan with the camera',
    label: 'Document or photo code',
    help: 'Paste a code into the field below, or read it with a hand scanner.',
    submit: 'Check',
  },
  notice: {
    documentFirst: 'Scan the document code first',
    photoOfInvalid: 'A photo is shown only for a valid code. Scan the document code first',
    stillDocument: 'That is a document code. Ask for the photo code',
    wrongPhoto: 'This photo code is not from this document. The photo was refused',
    wrongLayout: 'Switch the keyboard layout to English and read the code again',
  },
  camera: {
    askTitle: 'Camera access is needed',
    askMessage: 'The camera only reads the QR code. Nothing is recorded or kept.',
    allow: 'Allow the camera',
    deniedTitle: 'Camera access is off',
    deniedMessage:
      'A QR code cannot be scanned without the camera. Allow it in the settings, and scanning will resume.',
    openSettings: 'Open settings',
    browserSteps:
      'In a browser: tap the icon beside the site’s address, open its permissions and allow the camera.',
    brokenTitle: 'The camera does not start',
    brokenMessage: 'Close other apps that use the camera, or enter the code.',
  },
  standing: {
    valid: 'Valid',
    invalid: 'Invalid',
    expired: 'Expired',
    cannotCheck: 'Cannot check',
  },
  cause: {
    notOurs: 'This is not a document code',
    malformed: 'The code is damaged',
    unknownKey: 'An update is needed',
    badSignature: 'The signature does not match',
    withdrawn: 'This code was withdrawn',
    clockWrong: 'This phone’s clock is behind',
    passExpired: 'The code has run out',
    staleCode: 'An old code, or the clocks differ',
  },
  advice: {
    notOurs: 'Ask them to open their document in Service Companion.',
    malformed: 'Ask them to open their document again, then scan again.',
    unknownKey:
      'This phone does not yet know the key that signed the code. The document is neither confirmed nor refuted. Connect to a network and scan again.',
    unknownToServer:
      'The server does not know the key that signed the code. Ask the holder to connect to a network to refresh their document.',
    badSignature: 'The code was changed, or copied from another phone. Do not rely on it.',
    withdrawn:
      'The document is suspended or revoked, or the holder signed out on that phone. If it is in force, a new code will appear once they connect.',
    clockWrong:
      'The document is neither confirmed nor refuted. Correct the date and time, or connect to a network, and scan again.',
    passExpired:
      'It was good until {{time}}. That does not mean the document is revoked: the holder needs to connect to a network.',
    staleOld:
      'The code was made {{gap}} ago. Ask for the document in the app, not a screenshot, and compare the clocks.',
    staleEarly: 'The code is {{gap}} ahead of this phone. Compare the time on both phones.',
  },
  holder: {
    document: 'Military document',
    defenderId: 'Defender’s ID',
    unknownRank: 'Unknown rank',
    photo: 'Photo of {{name}}',
    compareFace: 'Compare the face with the photo',
    photoNotChecked: 'Photo not checked',
    noPhoto: 'This document has no photo. Check who they are by another document',
  },
  source: {
    asking: 'Checked on this phone at {{time}}. Asking the server…',
    phone: 'Checked on this phone at {{time}}, without the server',
    server: 'Confirmed by the server at {{time}}',
    corrected: 'The server changed the result at {{time}}: its data is newer',
  },
  list: {
    fresh: 'Withdrawal list updated just now',
    age: 'Withdrawal list updated {{gap}} ago',
    dated: 'Withdrawal list of {{time}}',
    old: 'Withdrawal list updated {{gap}} ago. This phone knows of no later withdrawals',
    none: 'This phone has nothing to check codes against yet. Connect to a network once',
  },
  clock: {
    behindTitle: 'The clock was turned back',
    behindMessage:
      'This phone has already shown a later time. Codes will not work until you correct the time or connect to a network.',
    inUse: 'The app takes the time to be {{time}}',
    isRight: 'My clock is right now',
    confirmTitle: 'Is it really {{time}}?',
    confirmMessage:
      'The app will go by this phone’s clock. If that is wrong, codes will be judged wrongly.',
    confirm: 'Yes, the time is right',
  },
  gap: { minutes: '{{count}} min', hours: '{{count}} h' },
} satisfies Translation<typeof uk>;
