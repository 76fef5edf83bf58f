import { useState } from 'react';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../domain/schemas/accounts.js';
import AccountFormLayout from './AccountFormLayout';
import RequestCodeForm from './forms/RequestCodeForm';
import SetPasswordForm from './forms/SetPasswordForm';

/** The two steps that creating an account and resetting a password share. */
export default function EmailCodeFlow({ icon, title, message, submitLabel, successMessage }) {
  const [email, setEmail] = useState(null);
  if (!email) {
    return (
      <AccountFormLayout icon={icon} title={title} message={message}>
        <RequestCodeForm onContinue={setEmail} />
      </AccountFormLayout>
    );
  }
  return (
    <AccountFormLayout
      icon="mail-unread-outline"
      title="Check your email"
      message={`Enter the ${CODE_LENGTH}-digit code sent to ${email}. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
    >
      <SetPasswordForm
        email={email}
        submitLabel={submitLabel}
        successMessage={successMessage}
        onChangeEmail={() => setEmail(null)}
      />
    </AccountFormLayout>
  );
}
