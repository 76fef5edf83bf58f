import { Pressable, StyleSheet } from 'react-native';

const SPACE_KEY_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** A Pressable with the app's pressed and disabled look. */
export default function Touchable({ role = 'button', disabled, onPress, style, ...props }) {
  // With a hardware keyboard on the web, Pressable handles Space only for the button role.
  function pressOnSpaceKey(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress(event);
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={SPACE_KEY_ROLES.includes(role) ? pressOnSpaceKey : undefined}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.55 },
});
