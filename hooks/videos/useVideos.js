import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import usePagedQuery from '../usePagedQuery';

export function useVideoSearch(searchText) {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: ['videos', 'search', searchText],
    fetchPage: (page) => api.request('GET', '/videos', { query: { q: searchText, page } }),
  });
}

export function useVideo(videoId) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['videos', 'detail', videoId],
    queryFn: () => api.request('GET', `/videos/${encodeURIComponent(videoId)}`),
  });
}
