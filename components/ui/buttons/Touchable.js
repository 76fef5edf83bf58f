import { Pressable, StyleSheet } from 'react-native';

// On the web, Pressable ignores Space unless the role is button, and Enter on a link without href.
const UNHANDLED_KEYS_BY_ROLE = { checkbox: ' ', radio: ' ', switch: ' ', tab: ' ', link: 'Enter' };

/** A Pressable with the app's pressed and disabled look. */
export default function Touchable({ role = 'button', disabled, onPress, style, ...props }) {
  function handleKeyDown(event) {
    if (event.key !== UNHANDLED_KEYS_BY_ROLE[role] || disabled) return;
    event.preventDefault();
    onPress(event);
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={handleKeyDown}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.55 },
});
