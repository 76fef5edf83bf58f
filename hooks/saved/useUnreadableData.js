import { useSavedListsContext } from '../../context/SavedListsContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import useExportFile from './useExportFile';
import useListState from './useListState';

/** Returns the two ways to deal with stored entries that cannot be decoded. */
export default function useUnreadableData() {
  const { store } = useSavedListsContext();
  const { unreadableKeys } = useListState();
  const exportFile = useExportFile();
  const showSnackbar = useShowSnackbar();

  async function exportData() {
    const texts = await Promise.all(
      unreadableKeys.map((key) => store.readRawText(key).catch(String)),
    );
    await exportFile({
      fileName: 'unreadable-lists.txt',
      mimeType: 'text/plain',
      text: texts.join('\n\n'),
    });
  }

  function discardData() {
    return store.entryStore
      .removeEntries(({ key, value }) => !value && unreadableKeys.includes(key))
      .catch(() => showSnackbar({ tone: 'error', message: "Couldn't discard the data." }));
  }

  return { exportData, discardData };
}
