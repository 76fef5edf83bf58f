import { StyleSheet, View } from 'react-native';
import useGoBack from '../../hooks/navigation/useGoBack';
import useIsShortWindow from '../../hooks/layout/useIsShortWindow';
import { GUTTER, MIN_TOUCH_SIZE, TITLE_BAR_HEIGHT } from '../../styles/metrics';
import { MAX_PINNED_FONT_SCALE } from '../../styles/typeScale';
import { IconButton, Typography } from '../ui';

/** A tab has a large leading title; a pushed screen has Back and a centred one. */
export default function TitleBar({ title, isTab, actions }) {
  const goBack = useGoBack();
  const isShort = useIsShortWindow();
  return (
    <View style={[styles.bar, isTab && styles.tabBar, isShort && styles.shortBar]}>
      {!isTab && <IconButton icon="arrow-back" label="Back" onPress={goBack} />}
      <Typography
        role="heading"
        variant={isTab ? 'display' : 'heading'}
        align={isTab ? 'left' : 'center'}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Typography>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 52, paddingHorizontal: 6 },
  tabBar: { minHeight: TITLE_BAR_HEIGHT, paddingLeft: GUTTER },
  shortBar: { minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', minWidth: MIN_TOUCH_SIZE },
});
