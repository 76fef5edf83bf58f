import { useShowSnackbar } from '../context/SnackbarContext';

/**
 * Returns an `onInvalid` handler for react-hook-form's `handleSubmit`. Use it where the submit
 * button is pinned, because the invalid field may then be scrolled out of view.
 */
export default function useShowFormError() {
  const showSnackbar = useShowSnackbar();
  return (errors) => showSnackbar({ tone: 'error', message: Object.values(errors)[0].message });
}
