import { StyleSheet } from 'react-native';
import DraftResults from '../../components/draftCheck/DraftResults';
import { Columns, Page, ScrollContent } from '../../components/layout';
import DiscardGuard from '../../components/navigation/DiscardGuard';
import { Banner, Button, TextField } from '../../components/ui';
import { useLibraryDownload } from '../../context/LibraryContext';
import { MAX_DRAFT_COUNT } from '../../domain/catalogue/limits.js';
import useDraftCheck from '../../hooks/library/useDraftCheck';

export default function DraftCheckScreen() {
  const { text, changeText, inputError, checkDrafts, check } = useDraftCheck();
  const { copy } = useLibraryDownload();
  const privacyNote = copy
    ? 'Drafts are checked on this device and never leave it.'
    : 'Drafts are never stored or logged. Download the library in More and they never leave this device.';

  const form = (
    <>
      <TextField
        multiline
        label="Draft motions"
        hint={`Up to ${MAX_DRAFT_COUNT} drafts, one a line.`}
        placeholder="This House would…"
        // A keyboard's spelling service can learn or upload what is typed.
        autoCorrect={false}
        spellCheck={false}
        autoComplete="off"
        value={text}
        onChangeText={changeText}
        error={inputError}
        style={styles.input}
      />
      <Button
        icon="checkmark-done"
        label="Check drafts"
        isLoading={check.isPending}
        onPress={checkDrafts}
      />
      <Banner icon="lock-closed-outline" message={privacyNote} />
    </>
  );
  return (
    <Page title="Has this been set?">
      <ScrollContent isWide>
        <Columns start={form} end={<DraftResults check={check} onRetry={checkDrafts} />} />
      </ScrollContent>
      <DiscardGuard
        isActive={text.trim() !== ''}
        message="Your drafts are not stored anywhere, so leaving clears them."
      />
    </Page>
  );
}

const styles = StyleSheet.create({ input: { height: 180 } });
