import { Linking } from 'react-native';
import useNotificationPermission from '../../../hooks/notifications/useNotificationPermission';
import { BELL_CHANNELS } from '../../../services/practice/bells/bellChannels';
import { Banner } from '../../ui';

/** Says when bells cannot ring in the background, and offers the remedy if there is one. */
export default function BellPermissionNotice() {
  const { permission, requestPermission } = useNotificationPermission();
  const notices = {
    requestable: {
      message: 'Bells need the screen on until you allow notifications.',
      action: { label: 'Allow', onPress: () => requestPermission(BELL_CHANNELS) },
    },
    blocked: {
      tone: 'gold',
      message:
        'Bells need the screen on, because notifications are off. Enable in system settings.',
      action: { label: 'Settings', onPress: () => Linking.openSettings() },
    },
    unsupported: { message: 'Bells need the screen on and this page open.' },
  };
  return permission in notices ? (
    <Banner icon="notifications-outline" {...notices[permission]} />
  ) : null;
}
