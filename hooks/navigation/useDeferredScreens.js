import { useQuery } from '@tanstack/react-query';

/**
 * Loads every screen but the first. They share one chunk because Metro moves code that two
 * chunks use into the entry bundle. Unlike React.lazy, a query can retry a failed download.
 */
export default function useDeferredScreens() {
  return useQuery({
    queryKey: ['deferredScreens'],
    queryFn: async () => (await import('../../screens/deferredScreens')).loadScreens(),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });
}
