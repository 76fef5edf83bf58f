import { useNavigation } from '@react-navigation/native';

/** Returns `openTab(screen, params)`, which works from a tab and from a pushed screen. */
export default function useOpenTab() {
  const navigation = useNavigation();
  return (screen, params) => navigation.popTo('Tabs', { screen, params });
}
