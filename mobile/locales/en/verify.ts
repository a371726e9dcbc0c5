import type { Translation } from '../translation';
import type uk from '../uk/verify';

export default {
  title: 'Verify a document',
  torch: 'Torch',
  scanNext: 'Scan next',
  typed: {
    open: 'Enter a code',
    useCamera: 'Scan with the camera',
    label: 'Document or photo code',
    help: 'Paste a code into the field below, or read it with a hand scanner.',
    submit: 'Check',
  },
  help: {
    aim: 'Point the camera at the QR code',
    checking: 'Checking…',
    documentFirst: 'Scan the document code first',
    sameCode: 'This code was just checked. To check it again, turn the camera away for a moment',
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
  heading: {
    valid: 'Valid',
    invalid: 'Invalid',
    expired: 'Expired',
    cannotCheck: 'Cannot check',
    wrongPhoto: 'The photo does not match',
    damagedPhoto: 'The photo code is damaged',
  },
  next: {
    asking: 'Provisional. Asking the server…',
    photoLoading: 'Wait for the photo, or scan the photo code',
    photoCode: 'Now scan the photo code',
  },
  cause: {
    notOurs: 'This is not a document code',
    malformed: 'The code is damaged',
    unknownKey: 'This phone does not know the code’s key',
    badSignature: 'The signature does not match',
    withdrawn: 'This code was withdrawn',
    clockWrong: 'Check this phone’s date and time',
    passExpired: 'The code has run out',
    staleCode: 'An old code, or the clocks differ',
  },
  advice: {
    notOurs: 'Ask them to open their document in Service Companion.',
    malformed: 'Ask them to open their document again, then scan again.',
    unknownKey:
      'That says nothing for or against the document. Connect this phone to a network and scan again.',
    unknownToServer:
      'The server does not know it either. Ask the holder to connect to a network to refresh their document.',
    badSignature: 'The code was changed, or copied from another phone. Do not rely on it.',
    withdrawn:
      'The document is suspended or revoked, or the holder signed out on that phone. If it is in force, a new code will appear once they connect.',
    clockWrong:
      'If they are right, press “$t(verify:clock.isRight)”. If not, correct them or connect to a network. Then scan again.',
    passExpired:
      'It was good until {{time}}. That does not mean the document is revoked: the holder needs to connect to a network.',
    passUnknown:
      'The server no longer accepts this code. The holder needs to connect to a network for a new one.',
    old: {
      either:
        'The code was made {{gap}} ago. It is a screenshot, or a clock is wrong: check this phone’s date and time. If you correct them, press “$t(verify:clock.isRight)”.',
      holder:
        'The code was made {{gap}} ago. It is a screenshot, or the holder’s clock is wrong. Ask for the document in the app.',
    },
    early: {
      either:
        'The code is {{gap}} ahead of this phone. Check the date and time on both phones. If you correct them here, press “$t(verify:clock.isRight)”.',
      holder: 'The code is {{gap}} ahead of the server. Ask the holder to correct their clock.',
    },
    wrongPhoto:
      'This photo code is not from the document just scanned. Scan this person’s document code, then the photo code on the same phone. If they still differ, check who they are by another document.',
    damagedPhoto: 'It was not read whole. Scan the photo code again.',
  },
  holder: {
    document: 'Military document',
    defenderId: 'Defender’s ID',
    unknownRank: 'Unknown rank',
    photo: 'Photo of {{name}}',
    compareFace: 'Compare the face with the photo',
    noPhoto: 'This document has no photo. Check who they are by another document',
  },
  source: {
    asking: 'Checked on this phone at {{time}}',
    phone: 'Checked on this phone at {{time}}, without the server',
    server: 'Checked by the server at {{time}}',
    corrected: 'The server changed the result at {{time}}: its data is newer',
  },
  correction: {
    invalid: 'Correction for {{name}}: the code is invalid.',
    expired: 'Correction for {{name}}: the code has expired.',
    cannotCheck: 'Correction for {{name}}: the code cannot be relied on.',
    valid: 'Correction for {{name}}: the server accepts the code. Scan it again.',
    more: '({{number}} more)',
    dismiss: 'Dismiss the correction',
  },
  samples: {
    open: 'Samples',
    title: 'Check a sample',
    about: 'Real codes of an invented person, judged as any scan is. Only the demo has them.',
    live: 'A live code with its photo code',
    screenshot: 'An old screenshot',
    withdrawn: 'A withdrawn code',
    changed: 'A changed code',
  },
  clock: {
    behindTitle: 'The clock was turned back',
    behindMessage:
      'This phone has already shown a later time. If its clock is right, press “$t(verify:clock.isRight)”. If not, correct it or connect to a network.',
    inUse: 'The app takes the time to be {{time}}',
    isRight: 'My clock is right now',
    confirmTitle: 'Is it really {{time}}?',
    confirmMessage:
      'The app will go by this phone’s clock. If that is wrong, codes will be judged wrongly.',
    confirm: 'Yes, the time is right',
  },
  gap: { minutes: '{{count}} min', hours: '{{count}} h' },
} satisfies Translation<typeof uk>;
