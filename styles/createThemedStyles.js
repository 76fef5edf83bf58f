import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { PALETTES } from './palettes';

/** Builds one style sheet for each palette, and returns a hook that gives the current one. */
export default function createThemedStyles(buildStyles) {
  const sheets = {
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
    light: StyleSheet.create(buildStyles(PALETTES.light)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
