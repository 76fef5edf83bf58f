import { useState } from 'react';
import { FormField, IconButton } from '../../ui';

export default function PasswordField(props) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      name="password"
      label="Password"
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="faint"
          size={20}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
