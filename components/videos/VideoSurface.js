import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import {
  buildPlayerPage,
  isPlayerRequest,
  PLAYBACK_ERROR_MESSAGE,
} from '../../domain/videos/playerPage.js';

// WebView hands a URL outside this list to the system browser, so isPlayerRequest decides instead.
const ALL_ORIGINS = ['*'];

function getApplicationId() {
  const { ios, android } = Constants.expoConfig;
  return Platform.OS === 'ios' ? ios.bundleIdentifier : android.package;
}

// Without a handler, WebView opens the window's URL itself.
function ignoreNewWindow() {}

export default function VideoSurface({ address, title, onError }) {
  const page = buildPlayerPage(address, { title, applicationId: getApplicationId() });
  const allowedUrls = { baseUrl: page.baseUrl, playerUrl: address.playerUrl };
  return (
    <WebView
      testID="video-surface"
      source={page}
      originWhitelist={ALL_ORIGINS}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      allowsLinkPreview={false}
      scrollEnabled={false}
      onShouldStartLoadWithRequest={({ url }) => isPlayerRequest(url, allowedUrls)}
      onOpenWindow={ignoreNewWindow}
      onMessage={({ nativeEvent }) => nativeEvent.data === PLAYBACK_ERROR_MESSAGE && onError()}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
