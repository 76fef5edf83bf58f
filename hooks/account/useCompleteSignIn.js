import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/SessionContext';
import { useShowSnackbar } from '../../context/SnackbarContext';

const SIGN_IN_ROUTE_NAMES = ['SignIn', 'CreateAccount', 'ResetPassword'];

/** Returns a function that starts `session` and returns to the screen that asked for a sign-in. */
export default function useCompleteSignIn() {
  const navigation = useNavigation();
  const { startSession } = useSession();
  const showSnackbar = useShowSnackbar();

  return async function completeSignIn(session, message = `Signed in as ${session.user.email}`) {
    await startSession(session);
    showSnackbar({ message });
    // The user may have gone back while the request was pending.
    if (!navigation.isFocused()) return;
    const { routes, index } = navigation.getState();
    const originIndex = routes.findLastIndex(({ name }) => !SIGN_IN_ROUTE_NAMES.includes(name));
    navigation.pop(index - originIndex);
  };
}
