import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { Button } from '../../ui';

const MOBILE_USER_AGENT = /Android|iPhone|iPad/;

/** In a phone's browser, hands a share link to the installed app. */
export default function OpenInAppButton({ token }) {
  if (!MOBILE_USER_AGENT.test(navigator.userAgent)) return null;
  const deepLink = `${Constants.expoConfig.scheme}://shared/${encodeURIComponent(token)}`;
  return (
    <Button isCompact variant="plain" label="Open in the app" onPress={() => openURL(deepLink)} />
  );
}
