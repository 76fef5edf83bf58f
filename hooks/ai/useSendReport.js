import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';

export default function useSendReport() {
  const { api } = useServices();
  const showSnackbar = useShowSnackbar();
  return useMutation({
    mutationFn: (report) => api.request('POST', '/ai/reports', { body: report }),
    onSuccess: () => showSnackbar({ message: 'Report sent. Thank you.' }),
    onError: ({ message }) => showSnackbar({ tone: 'error', message }),
  });
}
