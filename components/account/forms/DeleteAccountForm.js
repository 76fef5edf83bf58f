import { useState } from 'react';
import { deleteAccountSchema } from '../../../domain/schemas/accounts.js';
import useAccountForm from '../../../hooks/account/useAccountForm';
import useDeleteAccount from '../../../hooks/account/useDeleteAccount';
import { Section } from '../../layout';
import { ConfirmDialog } from '../../ui';
import { ReadOnlyEmailField } from './EmailField';
import FormContainer from './FormContainer';
import PasswordField from './PasswordField';
import SubmitButton from './SubmitButton';

export default function DeleteAccountForm({ email, onDeleted }) {
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useAccountForm({
    schema: deleteAccountSchema,
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      await deleteAccount(password);
      onDeleted();
    },
  });
  const requestConfirmation = form.handleSubmit(() => setIsConfirming(true));

  function confirmDeletion() {
    setIsConfirming(false);
    form.submitForm();
  }
  return (
    <Section title="Confirm it's you">
      <FormContainer>
        <ReadOnlyEmailField value={email} />
        <PasswordField control={form.control} onSubmitEditing={requestConfirmation} />
        <SubmitButton
          form={form}
          variant="danger"
          icon="trash-outline"
          label="Delete my account"
          onPress={requestConfirmation}
        />
      </FormContainer>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Delete your account?"
          message={`${email} and everything saved in it will be gone. This can't be undone.`}
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
