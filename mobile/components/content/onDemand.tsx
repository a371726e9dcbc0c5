// The heavy libraries, which the web build fetches only when a screen needs them.
import { reloadAppAsync } from 'expo';
import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import { fetchHealth } from '@/lib/api/account';
import { errorMessage } from '@/lib/api/errors';
import { reportError } from '@/lib/device/crashReports';
import { feedback } from '@/lib/services/feedback';

/** In place of a script that did not arrive, which would otherwise take the whole app down. */
function NotLoaded(): ReactElement {
  const { t } = useTranslation();
  // A new release may have replaced the script. With no network, a reload could lose the app.
  const retry = () =>
    fetchHealth().then(
      () => reloadAppAsync(),
      (error) => feedback.error(errorMessage(error)),
    );
  return (
    <Banner icon="cloud-off" message={t('loadFailed')}>
      <Button variant="outline" label={t('retry')} onPress={retry} />
    </Banner>
  );
}

function onDemand<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  const Loaded = lazy(async () => ({
    default: await load().catch((error: Error) => {
      reportError(error);
      return NotLoaded;
    }),
  })) as ComponentType<Props>;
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
