import type { Device } from '@companion/core/api/account';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchDevices, removeDevice } from '@/lib/api/account';

const queryKey = ['devices'];

export function useDevices(): UseQueryResult<Device[]> {
  return useQuery({ queryKey, queryFn: fetchDevices, staleTime: 0 });
}

/** Needs a network, and is never queued: the member must know that the lost phone is signed out. */
export function useRemoveDevice(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: removeDevice,
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
}
