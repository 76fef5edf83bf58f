import { useServices } from '../../../context/ServicesContext';
import { useShowSnackbar } from '../../../context/SnackbarContext';
import useExclusiveMutation from '../../../hooks/useExclusiveMutation';
import { Button } from '../../ui';

export default function ResendCodeButton({ email }) {
  const { api } = useServices();
  const showSnackbar = useShowSnackbar();
  const { mutate, isPending } = useExclusiveMutation({
    mutationFn: () => api.request('POST', '/auth/code', { body: { email } }),
    onSuccess: () => showSnackbar({ message: 'Code requested. Recent ones still work.' }),
    onError: ({ message }) => showSnackbar({ tone: 'error', message }),
  });
  return (
    <Button
      isCompact
      variant="plain"
      label="Send another code"
      isLoading={isPending}
      onPress={() => mutate()}
    />
  );
}
