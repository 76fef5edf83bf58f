import { useServices } from '../../context/ServicesContext';
import usePagedQuery from '../usePagedQuery';

/** Always asks the server, because the device's copy of the library may predate the motions. */
export default function useNewMotions({ after, until, formats }) {
  const { api } = useServices();
  const query = { after, until, format: String(formats ?? '').split(',') };
  return usePagedQuery({
    queryKey: ['newMotions', query],
    fetchPage: (page) => api.request('GET', '/new-motions', { query: { ...query, page } }),
  });
}
