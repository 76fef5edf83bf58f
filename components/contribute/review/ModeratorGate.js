import { useSession } from '../../../context/SessionContext';
import SignInPrompt from '../../account/SignInPrompt';
import { EmptyState } from '../../ui';

export default function ModeratorGate({ children }) {
  const { user } = useSession();
  if (!user)
    return <SignInPrompt title="Sign in to moderate" message="This screen is for moderators." />;
  if (user.isModerator) return children;
  return (
    <EmptyState
      icon="lock-closed-outline"
      title="For moderators only"
      message="Ask the operator of this server to make you a moderator."
    />
  );
}
