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
import TimerToolbar from './TimerToolbar';

/** A round in progress. The clock takes the full width, and the controls never scroll away. */
export default function TimerPage({ round }) {
  const styles = useStyles();
  const layout = useTimerLayout();
  const isCompact = layout.sizeClass === 'compact';
  const clock = <ClockCard round={round} layout={layout} />;
  const details = <RoundDetails round={round} layout={layout} />;
  const controls = <TimerControls round={round} isDense={isCompact} />;
  const toolbar = <TimerToolbar round={round} />;

  if (!layout.isLandscape) {
    return (
      <Page
        title={round.formatName}
        actions={<MuteButton />}
        footer={
          <>
            {controls}
            {toolbar}
          </>
        }
      >
        <ClockScrollView round={round} clock={clock} contentContainerStyle={styles.content}>
          {details}
        </ClockScrollView>
      </Page>
    );
  }
  // On a phone the toolbar moves to the title bar, which leaves the panel to the motion.
  return (
    <Page
      title={isCompact ? 'Timer' : round.formatName}
      actions={
        <>
          {isCompact && toolbar}
          <MuteButton />
        </>
      }
    >
      <View style={styles.panes}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.clockPane}>
          {clock}
        </ScrollView>
        <View style={[styles.panel, { width: layout.panelWidth }]}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.details}>
            {details}
          </ScrollView>
          <View style={styles.controls}>
            {controls}
            {!isCompact && toolbar}
          </View>
        </View>
      </View>
    </Page>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: CARD_GAP, paddingHorizontal: GUTTER, paddingBottom: CARD_GAP },
  panes: { flex: 1, flexDirection: 'row', paddingBottom: 8 },
  clockPane: { flexGrow: 1, paddingHorizontal: GUTTER },
  panel: { paddingRight: GUTTER },
  details: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  controls: { gap: 8, paddingTop: 8, borderTopWidth: 1, borderTopColor: colors.hairline },
}));
