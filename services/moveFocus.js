import { AccessibilityInfo } from 'react-native';

/** Moves the screen reader's focus to `view`. The web twin moves the keyboard's. */
export function moveFocus(view) {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
