import type { Translation } from '../translation';
import type uk from '../uk/shell';

export default {
  tabs: {
    home: 'Home',
    document: 'Document',
    reports: 'Reports',
    pulse: 'Pulse',
    training: 'Training',
  },
  menu: {
    documents: 'Documents',
    defenderId: 'Defender’s ID',
    verify: 'Verify a code',
    services: 'Services',
    surveys: 'Surveys',
    benefits: 'Benefits',
    duties: 'Duties',
    queue: 'Review queue',
    console: 'Editor console',
    app: 'App',
    settings: 'Settings',
    signOut: 'Sign out',
    version: 'Version {{version}}',
  },
  notFound: {
    title: 'There is no such page',
    message: 'The link is out of date or mistyped.',
    home: 'Go to Home',
  },
  elsewhere: {
    title: 'The app is open in another tab',
    message: 'It works in one tab at a time. If you use it here, it stops there.',
    useHere: 'Use here',
  },
  crash: { title: 'Something went wrong', message: 'Your documents and unsent reports are safe.' },
} satisfies Translation<typeof uk>;
