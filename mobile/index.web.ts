import { askToUseHere } from '@/components/shell/OpenElsewhere.web';
import { claimInstance } from '@/lib/device/instance.web';

async function start(): Promise<void> {
  if (!(await claimInstance())) await askToUseHere();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would split the bundle
  require('expo-router/entry');
}

void start();
