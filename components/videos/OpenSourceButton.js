import { parseVideoAddress } from '../../domain/videos/videoAddress.js';
import useOpenUrl from '../../hooks/navigation/useOpenUrl';
import { Button } from '../ui';

export default function OpenSourceButton({ streamUrl, ...buttonProps }) {
  const openUrl = useOpenUrl();
  const { provider, sourceUrl } = parseVideoAddress(streamUrl);

  return (
    <Button
      isCompact
      role="link"
      icon="open-outline"
      label={provider === 'File' ? 'Open the source' : `Open in ${provider}`}
      onPress={() => openUrl(sourceUrl, 'the video')}
      {...buttonProps}
    />
  );
}
