import { LibraryProvider } from './LibraryContext';
import { PracticeProvider } from './PracticeContext';
import { SavedListsProvider } from './SavedListsContext';
import { SessionProvider } from './SessionContext';

export default function FeatureProviders({ children }) {
  return (
    <SessionProvider>
      <LibraryProvider>
        <SavedListsProvider>
          <PracticeProvider>{children}</PracticeProvider>
        </SavedListsProvider>
      </LibraryProvider>
    </SessionProvider>
  );
}
