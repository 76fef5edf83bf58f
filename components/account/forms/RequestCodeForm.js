import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { requestCodeSchema } from '../../../domain/schemas/accounts.js';
import useAccountForm from '../../../hooks/account/useAccountForm';
import useEmailDraft from '../../../hooks/account/useEmailDraft';
import { Button } from '../../ui';
import EmailField from './EmailField';
import FormContainer from './FormContainer';
import SubmitButton from './SubmitButton';

export default function RequestCodeForm({ onContinue }) {
  const { api } = useServices();
  const { user } = useSession();
  const { getEmailDraft, setEmailDraft } = useEmailDraft();

  function continueWithEmail({ email }) {
    setEmailDraft(email);
    onContinue(email);
  }
  const form = useAccountForm({
    schema: requestCodeSchema,
    defaultValues: { email: user?.email ?? getEmailDraft() },
    async onSubmit(body) {
      await api.request('POST', '/auth/code', { body });
      continueWithEmail(body);
    },
  });
  return (
    <FormContainer>
      {/* Another address would switch accounts without the sync that signing out does. */}
      <EmailField
        control={form.control}
        readOnly={Boolean(user)}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Email me a code" />
      <Button
        isCompact
        variant="plain"
        label="I already have a code"
        onPress={form.handleSubmit(continueWithEmail)}
      />
    </FormContainer>
  );
}
