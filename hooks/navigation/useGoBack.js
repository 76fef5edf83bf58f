import { useNavigation } from '@react-navigation/native';

/** Returns a function that leaves the screen, to the tabs when a link opened it directly. */
export default function useGoBack() {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'));
}
