import SignInPrompt from '../../components/account/SignInPrompt';
import SubmissionForm from '../../components/contribute/SubmissionForm';
import SubmissionList from '../../components/contribute/SubmissionList';
import { Columns, Page, ScrollContent } from '../../components/layout';
import { useSession } from '../../context/SessionContext';

export default function ContributeScreen() {
  const { user } = useSession();
  return (
    <Page title="Contribute">
      <ScrollContent isWide>
        {user ? (
          <Columns start={<SubmissionForm />} end={<SubmissionList />} />
        ) : (
          <SignInPrompt
            title="Sign in to contribute"
            message="Send the link to a tournament's tab, then follow its review here. It's free."
          />
        )}
      </ScrollContent>
    </Page>
  );
}
