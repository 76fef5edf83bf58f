import { setStringAsync } from 'expo-clipboard';
import { useShowSnackbar } from '../context/SnackbarContext';

/** Returns `copyText(text, confirmation)`. Browsers allow it only directly from a press. */
export default function useCopyText() {
  const showSnackbar = useShowSnackbar();
  return async function copyText(text, confirmation) {
    const isCopied = await setStringAsync(text).catch(() => false);
    showSnackbar(
      isCopied
        ? { message: confirmation }
        : { tone: 'error', message: "Couldn't copy to the clipboard." },
    );
  };
}
