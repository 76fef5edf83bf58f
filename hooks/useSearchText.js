import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { isSearchable } from '../domain/catalogue/limits.js';
import useDebouncedValue from './useDebouncedValue';

// Browsers limit how often a page may rewrite its address.
const ADDRESS_UPDATE_DELAY_MS = 500;

/**
 * The text of a screen's search field, mirrored in the `q` parameter of its address.
 * `searchText` is what to search for: debounced, trimmed, and empty while it is too short.
 */
export default function useSearchText() {
  const navigation = useNavigation();
  const addressText = String(useRoute().params?.q ?? '');
  const [text, setText] = useState(addressText);
  const [syncedText, setSyncedText] = useState(addressText);
  const [writtenText, setWrittenText] = useState(null);
  if (addressText !== syncedText) {
    setSyncedText(addressText);
    setWrittenText(null);
    // This hook's own write can arrive after further keystrokes, and must not undo them.
    if (addressText !== writtenText) setText(addressText);
  }

  useEffect(() => {
    if (text === addressText) return undefined;
    const timeout = setTimeout(() => {
      setWrittenText(text);
      navigation.setParams({ q: text || undefined });
    }, ADDRESS_UPDATE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [navigation, text, addressText]);

  const trimmedText = useDebouncedValue(text.trim());
  const isTooShort = trimmedText !== '' && !isSearchable(trimmedText);
  return { text, setText, searchText: isTooShort ? '' : trimmedText, isTooShort };
}
