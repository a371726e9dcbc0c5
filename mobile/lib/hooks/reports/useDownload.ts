import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { errorMessage } from '@/lib/api/errors';
import { shareFile } from '@/lib/device/sharing/shareFile';
import type { SharedFile } from '@/lib/device/sharing/types';
import { useWhenInView } from '@/lib/hooks/useWhenInView';
import { feedback } from '@/lib/services/feedback';

const onError = (error: Error): void => feedback.error(errorMessage(error));

/** Fetches a file, and hands it to the share sheet or the browser's downloads. */
export function useDownload(
  file: Omit<SharedFile, 'bytes'>,
  fetchContent: () => Promise<ArrayBuffer>,
): UseMutationResult<void, Error, void> {
  const whenInView = useWhenInView();
  return useMutation({
    async mutationFn() {
      const bytes = new Uint8Array(await fetchContent());
      whenInView(() => void shareFile({ ...file, bytes }).catch(onError));
    },
    onError,
  });
}
