import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { RequestError } from '../../services/apiClient';
import { DIGEST_CHANNEL } from '../../services/push/digestChannel';
import { DEFAULT_REGISTRATION, readRegistration } from '../../services/push/registration';
import useNotificationPermission from './useNotificationPermission';

// The web's permission is 'unsupported', and its banner needs none.
const canPresent = (permission) => permission === 'granted' || permission === 'unsupported';

export default function useDigestSetting() {
  const { push } = useServices();
  const showSnackbar = useShowSnackbar();
  const { permission, requestPermission } = useNotificationPermission();
  const query = useQuery({
    queryKey: ['pushRegistration'],
    queryFn: readRegistration,
    // Another browser tab may have changed it.
    refetchOnWindowFocus: 'always',
  });
  const registration = query.data ?? DEFAULT_REGISTRATION;

  const update = useMutation({
    // Changes run in order, so the last tap wins.
    scope: { id: 'pushRegistration' },
    mutationFn: ({ isEnabled, formats }) =>
      isEnabled ? push.register(formats) : push.unregister(),
    onSettled: () => query.refetch(),
    onError: (error) =>
      showSnackbar({
        tone: 'error',
        message: error instanceof RequestError ? error.message : "That change couldn't be saved.",
      }),
  });
  const setting = update.isPending
    ? update.variables
    : { isEnabled: registration.cursor !== null, formats: registration.formats };

  async function setIsOn(isEnabled) {
    const needsPrompt = isEnabled && !canPresent(permission);
    if (needsPrompt && !canPresent(await requestPermission([DIGEST_CHANNEL]))) return;
    update.mutate({ ...setting, isEnabled });
  }

  function toggleFormat(format) {
    const formats = setting.formats.includes(format)
      ? setting.formats.filter((other) => other !== format)
      : [...setting.formats, format];
    if (formats.length > 0) update.mutate({ ...setting, formats });
    else showSnackbar({ tone: 'error', message: 'Keep one format, or switch the digest off.' });
  }

  return {
    isLoaded: query.isSuccess && permission !== undefined,
    isOn: setting.isEnabled && canPresent(permission),
    isBlocked: permission === 'blocked',
    formats: setting.formats,
    setIsOn,
    toggleFormat,
  };
}
