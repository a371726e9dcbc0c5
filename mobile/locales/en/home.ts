import type { Translation } from '../translation';
import type uk from '../uk/home';

export default {
  showDocument: 'Show document',
  newSignIn: {
    title: 'New sign-in on another device',
    notice: 'Another device has signed in to your account',
    unnamed: 'Unnamed device',
    advice: 'If it was not you, remove that device and tell your personnel office at once.',
    mine: 'Got it',
    devices: 'My devices',
  },
  surveys: 'Open surveys',
  continueLearning: 'Continue learning',
  latestPosts: 'Latest posts',
  statistics: {
    title: 'Enemy losses',
    today: 'Today, {{date}}',
    latest: 'No figures for today yet. The latest are for {{date}}',
    asOf: 'for {{date}}',
    noFigure: 'no figure',
    invented: 'Demo: invented figures',
    category: 'Category in the chart',
    total: '{{category}} in 30 days: {{total}}',
    chart: 'Chart by day. {{summary}}',
    empty: 'No figures yet',
    emptyHint: 'They will appear with the next update.',
  },
} satisfies Translation<typeof uk>;
