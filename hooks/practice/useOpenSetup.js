import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the Practice tab, from any screen, without a `topic` parameter. */
export default function useOpenSetup() {
  const navigation = useNavigation();
  return () => navigation.popTo('Tabs', { screen: 'Practice', params: { topic: undefined } });
}
