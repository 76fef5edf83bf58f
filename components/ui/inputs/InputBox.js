import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import createThemedStyles from '../../../styles/createThemedStyles';
import { RADII } from '../../../styles/metrics';
import { TYPEFACES } from '../../../styles/typeScale';
import Icon from '../text/Icon';

/** The bordered text input that TextField and SearchField share. */
export default function InputBox({ icon, trailing, hasError, onFocus, onBlur, style, ...props }) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }
  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }
  return (
    <View
      style={[
        styles.box,
        props.readOnly && styles.readOnly,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} size={20} color="faint" style={styles.icon} />}
      <TextInput
        aria-invalid={hasError}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.faint}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  readOnly: { borderColor: colors.hairline, backgroundColor: 'transparent' },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  icon: { marginLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 12,
    fontFamily: TYPEFACES.medium,
    fontSize: 16,
    color: colors.text,
    // The box draws the focus ring, around the icon and the trailing button too.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: 14, textAlignVertical: 'top' },
}));
