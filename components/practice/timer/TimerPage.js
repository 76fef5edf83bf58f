import { ScrollView, View } from 'react-native';
import useTimerLayout from '../../../hooks/practice/useTimerLayout';
import createThemedStyles from '../../../styles/createThemedStyles';
import { CARD_GAP, GUTTER } from '../../../styles/metrics';
import { Page } from '../../layout';
import ClockCard from './ClockCard';
import ClockScrollView from './ClockScrollView';
import MuteButton from './MuteButton';
import RoundDetails from './RoundDetails';
import TimerControls from './TimerControls';

/** A round in progress. The clock takes the full width, and the controls never scroll away. */
export default function TimerPage({ round }) {
  const styles = useStyles();
  const layout = useTimerLayout();
  const pageProps = { title: round.formatName, actions: <MuteButton /> };
  const clock = <ClockCard round={round} layout={layout} />;
  const details = <RoundDetails round={round} />;
  const controls = <TimerControls round={round} />;

  if (!layout.isLandscape) {
    return (
      <Page {...pageProps} footer={controls}>
        <ClockScrollView round={round} clock={clock} contentContainerStyle={styles.content}>
          {details}
        </ClockScrollView>
      </Page>
    );
  }
  return (
    <Page {...pageProps}>
      <View style={styles.panes}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {clock}
        </ScrollView>
        <View style={[styles.panel, { width: layout.panelWidth }]}>
          <ScrollView contentContainerStyle={styles.details}>{details}</ScrollView>
          <View style={styles.controls}>{controls}</View>
        </View>
      </View>
    </Page>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: GUTTER, paddingBottom: CARD_GAP },
  panes: { flex: 1, flexDirection: 'row' },
  panel: { paddingRight: GUTTER, paddingBottom: 8 },
  details: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  controls: { paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.hairline },
}));
