import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import useStoredSetting from '../useStoredSetting';

const STALE_TIME_MS = 60 * 60 * 1000;
const TRACKER_HIDDEN_SETTING = {
  key: 'trackerHidden',
  defaultValue: false,
  isValid: (value) => typeof value === 'boolean',
};

/** Whether the server hides the Tracker on this platform. Its last answer applies while offline. */
export default function useIsTrackerHidden() {
  const { api } = useServices();
  const { value: storedValue, setValue, isLoaded } = useStoredSetting(TRACKER_HIDDEN_SETTING);
  const { data: isHidden = storedValue } = useQuery({
    queryKey: ['trackerAvailability'],
    queryFn: () => api.request('GET', '/tracker/availability'),
    select: ({ hiddenPlatforms }) => hiddenPlatforms.includes(Platform.OS),
    staleTime: STALE_TIME_MS,
  });

  useEffect(() => {
    if (isLoaded && isHidden !== storedValue) setValue(isHidden);
  }, [isLoaded, isHidden, storedValue, setValue]);
  return isHidden;
}
