import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../../context/SessionContext';
import {
  createCsvFileName,
  formatListAsCsv,
  formatListAsText,
} from '../../../domain/lists/listExport.js';
import useExportFile from '../../../hooks/saved/useExportFile';
import useCopyText from '../../../hooks/useCopyText';
import { Section } from '../../layout';
import { Button, Row, RowGroup, Sheet, Typography } from '../../ui';
import ShareLink from './ShareLink';

export default function ShareListSheet({ list, onClose }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const copyText = useCopyText();
  const exportFile = useExportFile();

  function openSignIn() {
    onClose();
    navigation.navigate('SignIn');
  }
  function exportCsv() {
    exportFile({
      fileName: createCsvFileName(list),
      mimeType: 'text/csv',
      text: formatListAsCsv(list),
    });
  }
  return (
    <Sheet title="Share list" onClose={onClose}>
      <Section title="Read-only link">
        <Typography color="secondary">
          Anyone with the link can see this list as it changes, and save a copy. They need no
          account.
        </Typography>
        {user ? (
          <ShareLink listId={list.id} />
        ) : (
          <Button variant="secondary" label="Sign in to create a link" onPress={openSignIn} />
        )}
      </Section>
      <Section title="Export">
        <RowGroup>
          <Row
            icon="copy-outline"
            label="Copy as text"
            description="Numbered, with infoslides"
            trailing={false}
            onPress={() => copyText(formatListAsText(list), 'List copied')}
          />
          <Row
            icon="grid-outline"
            label="Export as CSV"
            description="For a spreadsheet"
            trailing={false}
            onPress={exportCsv}
          />
        </RowGroup>
      </Section>
    </Sheet>
  );
}
