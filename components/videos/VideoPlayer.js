import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { parseVideoAddress } from '../../domain/videos/videoAddress.js';
import { RADII } from '../../styles/metrics';
import VideoSurface from './VideoSurface';

// YouTube requires a player of at least 200 by 200.
const MIN_HEIGHT = 200;
const ASPECT_RATIO = 16 / 9;
const MAX_WINDOW_FRACTION = 0.75;

export default function VideoPlayer({ video: { streamUrl, title }, onError }) {
  // A screen stays mounted under the next one, so only unmounting the surface stops the sound.
  const isFocused = useIsFocused();
  const windowSize = useWindowDimensions();
  const [width, setWidth] = useState(0);

  const fittedHeight = Math.min(width / ASPECT_RATIO, windowSize.height * MAX_WINDOW_FRACTION);
  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.frame, { height: Math.max(fittedHeight, MIN_HEIGHT) }]}
    >
      {isFocused && (
        <VideoSurface address={parseVideoAddress(streamUrl)} title={title} onError={onError} />
      )}
    </View>
  );
}

// The letterbox is black in both themes, like the players inside it.
const styles = StyleSheet.create({
  frame: { borderRadius: RADII.card, overflow: 'hidden', backgroundColor: 'black' },
});
