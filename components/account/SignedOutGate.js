import { useState } from 'react';
import { useSession } from '../../context/SessionContext';
import useGoBack from '../../hooks/navigation/useGoBack';
import { ScrollContent } from '../layout';
import { EmptyState } from '../ui';

/** Replaces `children` for a user who was already signed in when the screen opened. */
export default function SignedOutGate({ children }) {
  const { user } = useSession();
  const goBack = useGoBack();
  const [wasSignedIn] = useState(Boolean(user));
  if (!user || !wasSignedIn) return children;
  return (
    <ScrollContent>
      <EmptyState
        icon="checkmark"
        title="You're already signed in"
        message={user.email}
        action={{ label: 'Continue', variant: 'main', onPress: goBack }}
      />
    </ScrollContent>
  );
}
