import { useNavigation } from '@react-navigation/native';

export const CLEARED_SETUP_PARAMS = { topic: undefined, listId: undefined };

/** Returns a function that opens the Practice tab, from any screen, with its parameters cleared. */
export default function useOpenSetup() {
  const navigation = useNavigation();
  return () => navigation.popTo('Tabs', { screen: 'Practice', params: CLEARED_SETUP_PARAMS });
}
