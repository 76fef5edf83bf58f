import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useShowSnackbar } from '../context/SnackbarContext';
import { readStoredValueOrDefault, writeStoredValue } from '../services/storage/deviceStorage';

/** A small value kept on the device, and shared by every component that uses the same key. */
export default function useStoredSetting({ key, defaultValue, isValid }) {
  const queryClient = useQueryClient();
  const showSnackbar = useShowSnackbar();
  const { data = defaultValue, isSuccess } = useQuery({
    queryKey: ['storedSetting', key],
    queryFn: () => readStoredValueOrDefault(key, defaultValue, isValid),
    staleTime: Infinity,
    gcTime: Infinity,
  });

  const setValue = useCallback(
    async (value) => {
      queryClient.setQueryData(['storedSetting', key], value);
      try {
        await writeStoredValue(key, value);
      } catch {
        showSnackbar({
          tone: 'error',
          message: "This device's storage is full, so that won't be remembered.",
        });
      }
    },
    [key, queryClient, showSnackbar],
  );
  return { value: data, setValue, isLoaded: isSuccess };
}
