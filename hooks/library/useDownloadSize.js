import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { formatMegabytes } from '../../domain/display.js';
import { fetchDownloadSize } from '../../services/library/downloadSnapshot';

/** Returns the size of the library download as text, or undefined while it is not known. */
export default function useDownloadSize() {
  const { api } = useServices();
  const { data: byteCount } = useQuery({
    queryKey: ['libraryDownloadSize'],
    queryFn: () => fetchDownloadSize(api),
  });
  return byteCount ? formatMegabytes(byteCount) : undefined;
}
