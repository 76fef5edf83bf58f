import { useRoundStore } from '../../../context/PracticeContext';
import usePracticeSettings from '../../../hooks/practice/usePracticeSettings';
import { Button, SegmentedControl } from '../../ui';
import RunningOrder from './RunningOrder';
import TimerMotion from './TimerMotion';

const DIRECTION_OPTIONS = [
  { value: false, label: 'Count down' },
  { value: true, label: 'Count up' },
];

/** What scrolls under or beside the clock. */
export default function RoundDetails({ round, layout }) {
  const { dispatchAction } = useRoundStore();
  const { settings, updateSettings } = usePracticeSettings();
  return (
    <>
      {round.motion && <TimerMotion round={round} layout={layout} />}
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
