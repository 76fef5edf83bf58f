import { Page } from '../layout';
import ErrorBoundary from './ErrorBoundary';
import RecoveryMessage from './RecoveryMessage';

function ScreenRecovery({ onRetry }) {
  return (
    <Page title="Crossbench">
      <RecoveryMessage onRetry={onRetry} />
    </Page>
  );
}

/** Confines an error to one screen, so that other screens and a running round are unaffected. */
export default function ScreenBoundary({ children }) {
  return <ErrorBoundary Fallback={ScreenRecovery}>{children}</ErrorBoundary>;
}
