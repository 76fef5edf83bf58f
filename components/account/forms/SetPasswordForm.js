import { useSession } from '../../../context/SessionContext';
import { MIN_PASSWORD_LENGTH, setPasswordSchema } from '../../../domain/schemas/accounts.js';
import useAccountForm from '../../../hooks/account/useAccountForm';
import useSignIn from '../../../hooks/account/useSignIn';
import { FormField, IconButton } from '../../ui';
import { ReadOnlyEmailField } from './EmailField';
import FormContainer from './FormContainer';
import PasswordField from './PasswordField';
import ResendCodeButton from './ResendCodeButton';
import SubmitButton from './SubmitButton';

export default function SetPasswordForm({ email, submitLabel, successMessage, onChangeEmail }) {
  const { user } = useSession();
  const signIn = useSignIn('/auth/password', successMessage);
  const form = useAccountForm({
    schema: setPasswordSchema,
    defaultValues: { email, code: '', password: '' },
    onSubmit: signIn,
  });
  const changeEmailButton = !user && (
    <IconButton
      icon="pencil"
      label="Use another address"
      color="accentText"
      size={20}
      onPress={onChangeEmail}
    />
  );
  return (
    <FormContainer>
      <ReadOnlyEmailField value={email} trailing={changeEmailButton} />
      <FormField
        autoFocus
        control={form.control}
        name="code"
        label="Code"
        hint="No email yet? Look in your spam folder."
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={submitLabel} />
      <ResendCodeButton email={email} />
    </FormContainer>
  );
}
