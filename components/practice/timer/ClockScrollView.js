import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import createThemedStyles from '../../../styles/createThemedStyles';
import RoundBar from '../RoundBar';

/** Scrolls `clock` and `children`. While the digits are out of view, a bar shows time and cues. */
export default function ClockScrollView({ round, clock, contentContainerStyle, children }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  const clockHeightRef = useRef(Infinity);
  const [areDigitsHidden, setAreDigitsHidden] = useState(false);

  function handleClockLayout({ nativeEvent }) {
    clockHeightRef.current = nativeEvent.layout.height;
  }
  function handleScroll({ nativeEvent }) {
    setAreDigitsHidden(nativeEvent.contentOffset.y > clockHeightRef.current / 2);
  }
  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={contentContainerStyle}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        <View onLayout={handleClockLayout}>{clock}</View>
        {children}
      </ScrollView>
      {areDigitsHidden && (
        <View style={styles.bar}>
          <RoundBar round={round} onPress={() => scrollViewRef.current.scrollTo({ y: 0 })} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.page },
}));
