import { StyleSheet } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../../../domain/catalogue/limits.js';
import useHasLargeText from '../../../hooks/layout/useHasLargeText';
import { MIN_TOUCH_SIZE } from '../../../styles/metrics';
import IconButton from '../buttons/IconButton';
import InputBox from './InputBox';

export default function SearchField({ label, placeholder = label, value, onChangeText, ...props }) {
  const hasLargeText = useHasLargeText();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      color="faint"
      size={20}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={hasLargeText ? 'Search' : placeholder}
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      value={value}
      onChangeText={onChangeText}
      trailing={value ? clearButton : null}
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: MIN_TOUCH_SIZE } });
