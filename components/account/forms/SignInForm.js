import { StyleSheet } from 'react-native';
import { signInSchema } from '../../../domain/schemas/accounts.js';
import useAccountForm from '../../../hooks/account/useAccountForm';
import useSignIn from '../../../hooks/account/useSignIn';
import useEmailDraft from '../../../hooks/account/useEmailDraft';
import { Button } from '../../ui';
import EmailField from './EmailField';
import FormContainer from './FormContainer';
import PasswordField from './PasswordField';
import SubmitButton from './SubmitButton';

export default function SignInForm({ onForgotPassword }) {
  const signIn = useSignIn('/auth/sign-in');
  const { setEmailDraft } = useEmailDraft();
  const form = useAccountForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn,
  });
  return (
    <FormContainer>
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onChange={(event) => setEmailDraft(event.nativeEvent.text)}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} onSubmitEditing={form.submitForm} />
      <Button
        isCompact
        variant="plain"
        label="Forgot password?"
        style={styles.forgotPassword}
        onPress={onForgotPassword}
      />
      <SubmitButton form={form} label="Sign in" />
    </FormContainer>
  );
}

const styles = StyleSheet.create({ forgotPassword: { alignSelf: 'flex-end', marginVertical: -8 } });
