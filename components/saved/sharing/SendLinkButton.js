import { Platform, Share } from 'react-native';
import useCopyText from '../../../hooks/useCopyText';
import { Button } from '../../ui';

/** Opens the phone's share sheet. In a browser, which may have none, it copies `url`. */
export default function SendLinkButton({ url, ...props }) {
  const copyText = useCopyText();
  const copyLink = () => copyText(url, 'Link copied');
  const shareLink = () => Share.share({ message: url }).catch(copyLink);
  return Platform.OS === 'web' ? (
    <Button icon="link" label="Copy link" onPress={copyLink} {...props} />
  ) : (
    <Button icon="share-outline" label="Send link" onPress={shareLink} {...props} />
  );
}
