import { Linking } from 'react-native';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { parseVideoAddress } from '../../domain/videos/videoAddress.js';
import { Button } from '../ui';

export default function OpenSourceButton({ streamUrl, ...buttonProps }) {
  const showSnackbar = useShowSnackbar();
  const { provider, sourceUrl } = parseVideoAddress(streamUrl);

  function openSource() {
    Linking.openURL(sourceUrl).catch(() =>
      showSnackbar({ tone: 'error', message: "Couldn't open the video." }),
    );
  }
  return (
    <Button
      isCompact
      role="link"
      icon="open-outline"
      label={provider === 'File' ? 'Open the source' : `Open in ${provider}`}
      onPress={openSource}
      {...buttonProps}
    />
  );
}
