import { useEffect, useRef } from 'react';
import { Columns, Page, ScrollContent } from '../../components/layout';
import FormatSection from '../../components/practice/setup/FormatSection';
import MotionSection from '../../components/practice/setup/MotionSection';
import RecentRounds from '../../components/practice/setup/RecentRounds';
import SetupPage from '../../components/practice/setup/SetupPage';
import TimingSection from '../../components/practice/setup/TimingSection';
import { Skeleton } from '../../components/ui';
import useFormats from '../../hooks/practice/useFormats';
import useMotionChoice from '../../hooks/practice/setup/useMotionChoice';
import usePracticeSettings from '../../hooks/practice/usePracticeSettings';
import { useIsRoundLoaded } from '../../hooks/practice/useRound';
import useRoundOptions from '../../hooks/practice/setup/useRoundOptions';
import useIsTablet from '../../hooks/layout/useIsTablet';

export default function PracticeScreen() {
  const isTablet = useIsTablet();
  const isRoundLoaded = useIsRoundLoaded();
  const { selectedFormat: format, isLoaded: areFormatsLoaded } = useFormats();
  const { mode } = usePracticeSettings().settings;
  const options = useRoundOptions(format);
  const motionChoice = useMotionChoice();
  const scrollRef = useRef(null);

  // The tab keeps its scroll position, which could hide a motion sent from another screen.
  useEffect(() => {
    if (motionChoice.chosenMotion) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [motionChoice.chosenMotion]);

  if (!isRoundLoaded || !areFormatsLoaded) {
    return (
      <Page title="Practice">
        <ScrollContent>
          <Skeleton />
        </ScrollContent>
      </Page>
    );
  }
  const { prepSeconds, side } = options;
  return (
    <SetupPage
      setup={{ format, mode, prepSeconds, side, motion: motionChoice.motion }}
      onStarted={motionChoice.clearChosenMotion}
    >
      <ScrollContent ref={scrollRef} isWide>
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
      </ScrollContent>
    </SetupPage>
  );
}
