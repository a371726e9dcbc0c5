// The heavy libraries, which the web build fetches only when a screen needs them.
import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { Spinner } from '@/components/ui/Spinner';

function onDemand<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  const Loaded = lazy(async () => ({ default: await load() })) as ComponentType<Props>;
  return function OnDemand(props: Props): ReactElement {
    return (
      <Suspense fallback={<Spinner />}>
        <Loaded {...props} />
      </Suspense>
    );
  };
}

export const Markdown = onDemand(async () => (await import('./MarkdownView')).MarkdownView);
export const Video = onDemand(async () => (await import('./VideoPlayer')).VideoPlayer);
export const Columns = onDemand(async () => (await import('./ColumnChart')).ColumnChart);
