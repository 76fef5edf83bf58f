import usePracticeSettings from '../../../hooks/practice/usePracticeSettings';
import { IconButton } from '../../ui';

export default function MuteButton() {
  const { settings, updateSettings } = usePracticeSettings();
  const { isMuted } = settings;
  return (
    <IconButton
      icon={isMuted ? 'volume-mute' : 'volume-high'}
      label={isMuted ? 'Unmute bells' : 'Mute bells'}
      color={isMuted ? 'gold' : 'text'}
      onPress={() => updateSettings({ isMuted: !isMuted })}
    />
  );
}
