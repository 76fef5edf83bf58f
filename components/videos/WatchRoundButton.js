import { useNavigation } from '@react-navigation/native';
import { Button } from '../ui';

export default function WatchRoundButton({ videoId, ...buttonProps }) {
  const navigation = useNavigation();
  return (
    <Button
      role="link"
      variant="outline"
      icon="play-circle-outline"
      label="Watch this round"
      onPress={() => navigation.navigate('VideoPlayer', { videoId })}
      {...buttonProps}
    />
  );
}
