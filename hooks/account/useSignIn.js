import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { getDeviceId } from '../../services/account/deviceId';
import useEmailDraft from './useEmailDraft';

const SIGN_IN_ROUTE_NAMES = ['SignIn', 'CreateAccount', 'ResetPassword'];

/**
 * Returns a function that posts `credentials` to `path`, starts the session in the reply, and
 * returns to the screen that asked for a sign-in.
 */
export default function useSignIn(path, successMessage) {
  const navigation = useNavigation();
  const { api } = useServices();
  const { startSession } = useSession();
  const showSnackbar = useShowSnackbar();
  const { setEmailDraft } = useEmailDraft();

  return async function signIn(credentials) {
    const body = { ...credentials, deviceId: await getDeviceId() };
    const session = await api.request('POST', path, { body });
    // Shown first, so that a failure to store the session can replace it.
    showSnackbar({ message: successMessage ?? `Signed in as ${session.user.email}` });
    await startSession(session);
    setEmailDraft('');
    // The user may have gone back while the request was pending.
    if (!navigation.isFocused()) return;
    const { routes, index } = navigation.getState();
    const originIndex = routes.findLastIndex(({ name }) => !SIGN_IN_ROUTE_NAMES.includes(name));
    navigation.pop(index - originIndex);
  };
}
