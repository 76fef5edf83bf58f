import { StyleSheet } from 'react-native';
import { useServices } from '../../../context/ServicesContext';
import { signInSchema } from '../../../domain/schemas/accounts.js';
import useAccountForm from '../../../hooks/account/useAccountForm';
import useCompleteSignIn from '../../../hooks/account/useCompleteSignIn';
import useEmailDraft from '../../../hooks/account/useEmailDraft';
import { Button } from '../../ui';
import EmailField from './EmailField';
import FormContainer from './FormContainer';
import PasswordField from './PasswordField';
import SubmitButton from './SubmitButton';

export default function SignInForm({ onForgotPassword }) {
  const { api } = useServices();
  const completeSignIn = useCompleteSignIn();
  const { setEmailDraft } = useEmailDraft();
  const form = useAccountForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    async onSubmit(body) {
      await completeSignIn(await api.request('POST', '/auth/sign-in', { body }));
    },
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
