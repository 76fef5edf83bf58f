import { useSession } from '../../context/SessionContext';
import SignInPrompt from '../account/SignInPrompt';
import { ScrollContent } from '../layout';

/** Generated motions need their owner's account, but no subscription. */
export default function GeneratedMotionGate({ children }) {
  const { user } = useSession();
  if (user) return children;
  return (
    <ScrollContent>
      <SignInPrompt
        title="Sign in to see your motions"
        message="Motions from AutoMotion are private to the account that generated them."
      />
    </ScrollContent>
  );
}
