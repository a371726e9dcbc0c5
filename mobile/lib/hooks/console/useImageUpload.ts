import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { uploadImage } from '@/lib/api/console';
import type { PickedImage } from '@/lib/device/images/types';

const mutationKey = ['console', 'upload'];

export function useImageUpload(): UseMutationResult<string, Error, PickedImage> {
  return useMutation({ mutationKey, mutationFn: uploadImage, gcTime: 0 });
}

export function useIsUploading(): boolean {
  return useIsMutating({ mutationKey }) > 0;
}
