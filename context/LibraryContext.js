import { useMemo } from 'react';
import { createServerLibrary } from '../services/library/serverLibrary';
import createRequiredContext from './createRequiredContext';
import { useServices } from './ServicesContext';

const [LibraryContext, useLibrary] = createRequiredContext('Library');
export { useLibrary };

export function LibraryProvider({ children }) {
  const { api } = useServices();
  const library = useMemo(() => createServerLibrary(api), [api]);
  return <LibraryContext value={library}>{children}</LibraryContext>;
}
