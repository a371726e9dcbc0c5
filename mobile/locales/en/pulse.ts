import type { Translation } from '../translation';
import type uk from '../uk/pulse';

export default {
  topic: 'Topic',
  kinds: { article: 'Article', video: 'Video' },
  empty: 'No posts yet',
  emptyHint: 'New articles and videos will appear here.',
  linkFailed: 'This device has nothing to open that link with.',
  videoUnplayable: 'The video could not be played. Its link may not lead to a video file.',
  videoFailed: 'The video could not be loaded. It needs a connection.',
} satisfies Translation<typeof uk>;
