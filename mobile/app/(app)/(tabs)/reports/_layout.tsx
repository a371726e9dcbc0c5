export { SectionStack as default } from '@/components/shell/SectionStack';

// A report opened by a notice or by its address has the list beneath it.
export const unstable_settings = { anchor: 'index' };
