import useOpenTab from '../../navigation/useOpenTab';

export const CLEARED_SETUP_PARAMS = { topic: undefined, listId: undefined };

/** Returns a function that opens the Practice tab, from any screen, with its parameters cleared. */
export default function useOpenSetup() {
  const openTab = useOpenTab();
  return () => openTab('Practice', CLEARED_SETUP_PARAMS);
}
