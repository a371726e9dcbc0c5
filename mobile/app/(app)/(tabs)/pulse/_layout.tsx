export { SectionStack as default } from '@/components/shell/SectionStack';

// A post opened from Home or by its address has the feed beneath it.
export const unstable_settings = { anchor: 'index' };
