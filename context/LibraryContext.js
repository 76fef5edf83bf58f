import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { createLibrary } from '../services/library/library';
import { createLibraryDownload } from '../services/library/libraryDownload';
import createRequiredContext from './createRequiredContext';
import { useServices } from './ServicesContext';

const [LibraryContext, useLibraryContext] = createRequiredContext('Library');

export function useLibrary() {
  return useLibraryContext().library;
}

export function useLibraryDownload() {
  const { subscribe, getState, downloadCopy, removeCopy } = useLibraryContext().download;
  return { ...useSyncExternalStore(subscribe, getState), downloadCopy, removeCopy };
}

function createContextValue(api) {
  const download = createLibraryDownload(api);
  return { download, library: createLibrary(api, download) };
}

export function LibraryProvider({ children }) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const [value] = useState(() => createContextValue(api));
  const { subscribe, getState, refreshCopy } = value.download;

  const catalogue = useSyncExternalStore(subscribe, () => getState().catalogue);
  useEffect(() => {
    if (catalogue) queryClient.invalidateQueries({ queryKey: ['library'] });
  }, [catalogue, queryClient]);

  useEffect(() => {
    refreshCopy();
    const unsubscribeFunctions = [focusManager, onlineManager].map((manager) =>
      manager.subscribe((isAvailable) => isAvailable && refreshCopy()),
    );
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [refreshCopy]);

  return <LibraryContext value={value}>{children}</LibraryContext>;
}
