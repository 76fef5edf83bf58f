import { StyleSheet, View } from 'react-native';
import { useLibraryDownload } from '../../context/LibraryContext';
import { MAX_DRAFT_COUNT } from '../../domain/catalogue/limits.js';
import useIsShortWindow from '../../hooks/layout/useIsShortWindow';
import { CARD_GAP } from '../../styles/metrics';
import DownloadStatus from '../libraryDownload/DownloadStatus';
import { Button, TextField, Typography } from '../ui';

export default function DraftForm({ draftCheck, onLayout }) {
  const { text, changeText, inputError, checkDrafts, check } = draftCheck;
  const { copy, catalogue } = useLibraryDownload();
  const isShort = useIsShortWindow();
  const privacyNote = copy
    ? 'Drafts are checked on this device and never leave it.'
    : 'Drafts are never stored or logged. Download the library in More and they never leave this device.';
  return (
    <View onLayout={onLayout} style={styles.form}>
      {/* With a copy the server is never asked, so a damaged one blocks every check. */}
      {copy && !catalogue && <DownloadStatus />}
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
        style={isShort ? styles.shortInput : styles.input}
      />
      <Button
        icon="checkmark-done"
        label="Check drafts"
        isLoading={check.isPending}
        onPress={checkDrafts}
      />
      <Typography variant="caption" color="secondary" align="center">
        {privacyNote}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: CARD_GAP },
  input: { height: 180 },
  shortInput: { height: 104 },
});
