import useCopyText from '../../../hooks/useCopyText';
import { Button } from '../../ui';

/** Copies `url`, since a browser may have no share sheet. */
export default function SendLinkButton({ url }) {
  const copyText = useCopyText();
  return <Button icon="link" label="Copy link" onPress={() => copyText(url, 'Link copied')} />;
}
