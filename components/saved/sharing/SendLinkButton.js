import { Share } from 'react-native';
import { Button } from '../../ui';

export default function SendLinkButton({ url }) {
  return (
    <Button icon="share-outline" label="Send link" onPress={() => Share.share({ message: url })} />
  );
}
