export { SectionStack as default } from '@/components/shell/SectionStack';

// A course opened from Home or by its address has the catalogue beneath it.
export const unstable_settings = { anchor: 'index' };
