import { FormField, TextField } from '../../ui';

const INPUT_PROPS = {
  label: 'Email address',
  icon: 'mail-outline',
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export default function EmailField(props) {
  return <FormField name="email" {...INPUT_PROPS} {...props} />;
}

/** Tells the user, and their password manager, which account a password belongs to. */
export function ReadOnlyEmailField(props) {
  return <TextField readOnly {...INPUT_PROPS} {...props} />;
}
