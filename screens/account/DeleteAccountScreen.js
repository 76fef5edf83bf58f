import { useState } from 'react';
import DeletionSummary from '../../components/account/DeletionSummary';
import DeleteAccountForm from '../../components/account/forms/DeleteAccountForm';
import SignInPrompt from '../../components/account/SignInPrompt';
import { Columns, Page, ScrollContent } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import useGoBack from '../../hooks/navigation/useGoBack';

export default function DeleteAccountScreen() {
  const { user } = useSession();
  const goBack = useGoBack();
  const [isDeleted, setIsDeleted] = useState(false);

  const nextStep = user ? (
    <DeleteAccountForm email={user.email} onDeleted={() => setIsDeleted(true)} />
  ) : (
    <SignInPrompt
      title="Sign in to delete your account"
      message="You'll come back here to confirm."
    />
  );
  return (
    <Page title="Delete account">
      <ScrollContent isWide>
        {isDeleted ? (
          <EmptyState
            icon="checkmark"
            title="Your account has been deleted"
            message="If you subscribe, remember to cancel in the App Store or Google Play."
            action={{ label: 'Done', onPress: goBack }}
          />
        ) : (
          <Columns start={<DeletionSummary />} end={nextStep} />
        )}
      </ScrollContent>
    </Page>
  );
}
