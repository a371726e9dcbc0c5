import { showOpeningCard } from '@/components/document/openingCard';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would split the bundle
void showOpeningCard().finally(() => require('expo-router/entry'));
