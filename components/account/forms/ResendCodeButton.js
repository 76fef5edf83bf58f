import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../context/ServicesContext';
import { useShowSnackbar } from '../../../context/SnackbarContext';
import { Button } from '../../ui';

export default function ResendCodeButton({ email }) {
  const { api } = useServices();
  const showSnackbar = useShowSnackbar();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.request('POST', '/auth/code', { body: { email } }),
    onSuccess: () =>
      showSnackbar({ message: 'Code requested. If none arrives, use a recent one or try later.' }),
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
