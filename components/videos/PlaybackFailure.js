import { Button, ButtonRow, Card, Icon, Typography } from '../ui';
import OpenSourceButton from './OpenSourceButton';

export default function PlaybackFailure({ streamUrl, onRetry }) {
  return (
    <Card role="alert" variant="hero">
      <Icon name="videocam-off-outline" size={30} color="gold" />
      <Typography variant="heading">This video won&apos;t play here</Typography>
      <Typography color="secondary">
        You may be offline, or it may have moved or need another player.
      </Typography>
      <ButtonRow>
        <OpenSourceButton streamUrl={streamUrl} variant="secondary" />
        <Button isCompact variant="outline" icon="refresh" label="Retry" onPress={onRetry} />
      </ButtonRow>
    </Card>
  );
}
