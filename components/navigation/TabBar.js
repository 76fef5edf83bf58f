import { useWindowDimensions, View } from 'react-native';
import useIsTrackerHidden from '../../hooks/tracker/useIsTrackerHidden';
import useIsShortWindow from '../../hooks/layout/useIsShortWindow';
import createThemedStyles from '../../styles/createThemedStyles';
import { CONTENT_MAX_WIDTH, MIN_TOUCH_SIZE } from '../../styles/metrics';
import { MAX_PINNED_FONT_SCALE } from '../../styles/typeScale';
import { Icon, Touchable, Typography } from '../ui';
import { TAB_ROUTES } from './routes';

// The longest label at font scale 1, with the space that separates it from its neighbours.
const LABEL_WIDTH = 58;
const INLINE_ICON_WIDTH = 44;

export default function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isTrackerHidden = useIsTrackerHidden();
  const isCompact = useIsShortWindow();
  const availableWidth = width / TAB_ROUTES.length - (isCompact ? INLINE_ICON_WIDTH : 0);
  const fittingLabelScale = Math.max(availableWidth / LABEL_WIDTH, 1);
  const safeArea = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };

  function openTab(route) {
    // Lists listen for this event to scroll back to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }
  return (
    <View role="navigation" style={[styles.bar, safeArea]}>
      <View role="tablist" style={styles.tabs}>
        {TAB_ROUTES.map(({ name, title, icon }, index) => {
          if (name === 'Tracker' && isTrackerHidden) return null;
          const isActive = index === state.index;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={title}
              aria-selected={isActive}
              onPress={() => openTab(state.routes[index])}
              style={[styles.tab, isCompact && styles.compactTab]}
            >
              <Icon
                name={isActive ? icon : `${icon}-outline`}
                size={24}
                color={isActive ? 'accentText' : 'faint'}
              />
              <Typography
                variant="tab"
                color={isActive ? 'text' : 'faint'}
                maxFontSizeMultiplier={Math.min(fittingLabelScale, MAX_PINNED_FONT_SCALE)}
              >
                {title}
              </Typography>
              {isActive && <View style={styles.underline} />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.bar,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: CONTENT_MAX_WIDTH },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 60,
    paddingTop: 5,
    paddingBottom: 9,
  },
  compactTab: {
    flexDirection: 'row',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: 3,
    paddingBottom: 7,
  },
  underline: {
    position: 'absolute',
    bottom: 3,
    width: 36,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
}));
