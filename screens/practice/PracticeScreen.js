import { StyleSheet, View } from 'react-native';
import { Columns, Page, ScrollContent } from '../../components/layout';
import FormatSection from '../../components/practice/setup/FormatSection';
import MotionSection from '../../components/practice/setup/MotionSection';
import RecentRounds from '../../components/practice/setup/RecentRounds';
import StartRoundButton from '../../components/practice/setup/StartRoundButton';
import TimingSection from '../../components/practice/setup/TimingSection';
import { Skeleton } from '../../components/ui';
import useFormats from '../../hooks/practice/useFormats';
import useMotionChoice from '../../hooks/practice/setup/useMotionChoice';
import usePracticeSettings from '../../hooks/practice/usePracticeSettings';
import { useIsRoundLoaded } from '../../hooks/practice/useRound';
import useRoundOptions from '../../hooks/practice/setup/useRoundOptions';
import useTimerLayout from '../../hooks/practice/useTimerLayout';
import useIsTablet from '../../hooks/useIsTablet';

export default function PracticeScreen() {
  const isTablet = useIsTablet();
  const { isLandscape, isShort } = useTimerLayout();
  const isRoundLoaded = useIsRoundLoaded();
  const { selectedFormat: format, isLoaded: areFormatsLoaded } = useFormats();
  const { mode } = usePracticeSettings().settings;
  const options = useRoundOptions(format);
  const motionChoice = useMotionChoice();

  const isLoaded = isRoundLoaded && areFormatsLoaded;
  const { prepSeconds, side } = options;
  const setup = { format, mode, prepSeconds, side, motion: motionChoice.motion };
  // On a phone held sideways, a footer would leave too little room for the form.
  const isStartInTitleBar = isLandscape && isShort;
  const startButton = isLoaded && (
    <StartRoundButton
      isCompact={isStartInTitleBar}
      setup={setup}
      onStarted={motionChoice.clearChosenMotion}
    />
  );
  return (
    <Page
      title="Practice"
      actions={isStartInTitleBar && <View style={styles.action}>{startButton}</View>}
      footer={!isStartInTitleBar && startButton}
    >
      <ScrollContent isWide>
        {isLoaded ? (
          <Columns
            start={
              <>
                <MotionSection choice={motionChoice} />
                {isTablet && <RecentRounds />}
              </>
            }
            end={
              <>
                <FormatSection options={options} />
                <TimingSection />
                {!isTablet && <RecentRounds />}
              </>
            }
          />
        ) : (
          <Skeleton />
        )}
      </ScrollContent>
    </Page>
  );
}

const styles = StyleSheet.create({ action: { minWidth: 160, marginRight: 10 } });
