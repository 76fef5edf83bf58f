import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import useStoredSetting from '../hooks/useStoredSetting';
import { PALETTES } from '../styles/palettes';
import createRequiredContext from './createRequiredContext';

export const THEME_PREFERENCES = ['System', 'Light', 'Dark'];

const THEME_SETTING = {
  key: 'settings:theme',
  defaultValue: 'System',
  isValid: (value) => THEME_PREFERENCES.includes(value),
};

const [ThemeContext, useTheme] = createRequiredContext('Theme');
export { useTheme };

export function ThemeProvider({ children }) {
  const { value: preference, setValue: setPreference, isLoaded } = useStoredSetting(THEME_SETTING);
  const systemScheme = useColorScheme() ?? 'dark';
  const scheme = preference === 'System' ? systemScheme : preference.toLowerCase();

  const theme = useMemo(
    () => ({ scheme, colors: PALETTES[scheme], preference, setPreference }),
    [scheme, preference, setPreference],
  );
  useEffect(() => {
    setBackgroundColorAsync(PALETTES[scheme].page);
  }, [scheme]);

  return isLoaded ? <ThemeContext value={theme}>{children}</ThemeContext> : null;
}
