import { useRoundStore } from '../../../context/PracticeContext';
import { getCurrentSlot } from '../../../domain/timer/round.js';
import usePracticeSettings from '../../../hooks/practice/usePracticeSettings';
import { Button, SegmentedControl } from '../../ui';
import PracticeMotionCard from '../PracticeMotionCard';
import RunningOrder from './RunningOrder';

const DIRECTION_OPTIONS = [
  { value: false, label: 'Count down' },
  { value: true, label: 'Count up' },
];

/** What scrolls under or beside the clock. */
export default function RoundDetails({ round }) {
  const { dispatchAction } = useRoundStore();
  const { settings, updateSettings } = usePracticeSettings();
  return (
    <>
      {round.motion && (
        <PracticeMotionCard motion={round.motion} showsInfoslide={getCurrentSlot(round).isPrep} />
      )}
      <SegmentedControl
        label="Clock direction"
        options={DIRECTION_OPTIONS}
        value={settings.countsUp}
        onChange={(countsUp) => updateSettings({ countsUp })}
      />
      <RunningOrder round={round} />
      <Button
        variant="outline"
        icon="flag-outline"
        label="End round"
        onPress={() => dispatchAction('finish')}
      />
    </>
  );
}
