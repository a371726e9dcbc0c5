import type { Translation } from '../translation';
import type uk from '../uk/document';

export default {
  document: {
    title: 'Military document',
    none: 'You have no military document',
    revoked: 'Document revoked',
    suspended: 'Document suspended',
    expired: 'Document expired',
  },
  defenderId: {
    title: 'Defender’s ID',
    about: 'Confirms your service without the military document',
    none: 'You have no defender’s ID',
    revoked: 'Defender’s ID revoked',
    suspended: 'Defender’s ID suspended',
    expired: 'Defender’s ID expired',
  },
  stopped: {
    revoked: 'It has no QR code. Contact your unit.',
    suspended: 'The QR code returns when the suspension is lifted. Contact your unit.',
    expired: 'It has no QR code. Contact your unit to extend it.',
  },
  statuses: { valid: 'Valid', revoked: 'Revoked', suspended: 'Suspended', expired: 'Expired' },
  fields: {
    status: 'Status',
    lastConfirmed: 'Last confirmed',
    serviceNumber: 'Service number',
    birthDate: 'Date of birth',
    issuedAt: 'Date of issue',
    unit: 'Unit',
    position: 'Position',
    issuer: 'Issuing body',
    idNumber: 'ID number',
    validUntil: 'Valid until',
  },
  askUnit: 'If this is a mistake, contact your unit.',
  useDefenderId: 'You can confirm your service with your defender’s ID.',
  photo: 'Holder’s photo',
  noPhoto: 'No photo',
  details: 'Details',
  turnBack: 'Turn over',
  number: 'No.\u00A0{{number}}',
  until: 'Valid until {{date}}',
  passCode: 'Document QR code',
  photoCode: 'Photo code',
  photoCodeHint: 'Photo code: scan it second',
  showPassCode: 'Document',
  newCodeIn: 'New code',
  seconds: 'in {{seconds}} s',
  verifiedAt: 'Verified at {{time}}',
  hoursAndMinutes: '{{hours}}\u00A0h\u00A0{{minutes}}\u00A0min',
  minutes: '{{minutes}}\u00A0min',
  worksOffline: 'Works offline for {{left}}',
  offlineLeft: 'Offline, {{left}} left',
  warning: {
    sync: {
      title: 'Connect within {{left}}',
      message: 'The QR code will stop soon. A few seconds of signal give it another 72 hours.',
    },
    lastDay: {
      title: 'Last day: {{left}} left',
      message: 'The QR code stops at midnight, Kyiv time. Contact your unit.',
    },
  },
  reconnect: {
    title: 'Reconnect to refresh',
    onHome: 'No QR code until you connect',
    message: 'The QR code lasts up to 72 hours offline. It returns as soon as you have a signal.',
  },
  clock: {
    turnedBack: {
      title: 'The clock was turned back',
      message:
        'This phone has already shown a later time. The code will not work until you correct the time or connect to a network.',
    },
    corrected: {
      title: 'This phone’s clock was wrong',
      message:
        'The code allows for the clock’s error. If the clock has since been put right, confirm it.',
    },
  },
  unsaved: {
    title: 'Not saved for offline use',
    message: 'This device is out of space. Free some up, then refresh the document.',
  },
} satisfies Translation<typeof uk>;
