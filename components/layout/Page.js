import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import createThemedStyles from '../../styles/createThemedStyles';
import NewMotionsBanner from '../notifications/NewMotionsBanner';
import RunningRoundBar from '../practice/RunningRoundBar';
import ActionBar from './ActionBar';
import TitleBar from './TitleBar';

/**
 * The frame of every screen: insets, title bar, keyboard avoidance and a pinned `footer`.
 * `titleBar` replaces the standard bar of `title` and `actions`, and false omits it.
 */
export default function Page({ title, actions, titleBar, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View role="main" style={[styles.page, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {titleBar ?? <TitleBar title={title} isTab={isTab} actions={actions} />}
        <NewMotionsBanner />
        <View style={styles.fill}>{children}</View>
        {footer && <ActionBar>{footer}</ActionBar>}
        <RunningRoundBar />
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
}));
