import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../ui';

function focusSelectedTab() {
  document.querySelector('[role="tab"][aria-selected="true"]').focus();
}

/** The first stop of the Tab key, which would never get past a paged list to the tab bar. */
export default function SkipToTabs() {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Button
      isCompact
      role="link"
      variant="secondary"
      label="Skip to navigation"
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onPress={focusSelectedTab}
      style={[styles.link, !isFocused && styles.offScreen]}
    />
  );
}

const styles = StyleSheet.create({
  link: { position: 'absolute', top: 8, left: 8, zIndex: 1 },
  offScreen: { top: -200 },
});
