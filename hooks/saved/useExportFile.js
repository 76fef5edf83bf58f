import { useShowSnackbar } from '../../context/SnackbarContext';
import { exportFile } from '../../services/lists/exportFile';

/** Returns `exportFile({ fileName, mimeType, text })`, which shows its own failure. */
export default function useExportFile() {
  const showSnackbar = useShowSnackbar();
  return (file) =>
    exportFile(file).catch(() =>
      showSnackbar({ tone: 'error', message: "Couldn't export the file." }),
    );
}
