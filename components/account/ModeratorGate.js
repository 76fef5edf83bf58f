import { useSession } from '../../context/SessionContext';
import useGoBack from '../../hooks/navigation/useGoBack';
import { ScrollContent } from '../layout';
import { EmptyState } from '../ui';
import SignInPrompt from './SignInPrompt';

/** Draws `children` for a moderator, and says why not to anyone else. */
export default function ModeratorGate({ children }) {
  const { user } = useSession();
  const goBack = useGoBack();
  if (user?.isModerator) return children;
  return (
    <ScrollContent>
      {user ? (
        <EmptyState
          icon="lock-closed-outline"
          title="For moderators"
          message="Whoever runs this server can make you a moderator."
          action={{ label: 'Go back', onPress: goBack }}
        />
      ) : (
        <SignInPrompt title="For moderators" message="Sign in with a moderator's account." />
      )}
    </ScrollContent>
  );
}
