import { Linking } from 'react-native';
import { useShowSnackbar } from '../../context/SnackbarContext';

/** Returns `openUrl(url, targetName)`, which leaves the app, or names the target that failed. */
export default function useOpenUrl() {
  const showSnackbar = useShowSnackbar();
  return (url, targetName) =>
    Linking.openURL(url).catch(() =>
      showSnackbar({ tone: 'error', message: `Couldn't open ${targetName}.` }),
    );
}
