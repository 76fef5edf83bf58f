import { GRACE_SECONDS } from '../../../domain/timer/round.js';
import usePracticeSettings from '../../../hooks/practice/usePracticeSettings';
import { Section } from '../../layout';
import { RowGroup } from '../../ui';
import RadioRow from '../RadioRow';
import BellPermissionNotice from './BellPermissionNotice';

const MODE_OPTIONS = [
  {
    mode: 'auto',
    label: 'Auto · Practising alone',
    description: `Rings at 0:00, allows ${GRACE_SECONDS} seconds of grace, then moves on.`,
  },
  {
    mode: 'manual',
    label: 'Manual · Timing a room',
    description: 'Counts overtime until you tap Next. Each speech starts on a tap.',
  },
];

export default function TimingSection() {
  const { settings, updateSettings } = usePracticeSettings();
  return (
    <Section title="Timing">
      <RowGroup>
        {MODE_OPTIONS.map(({ mode, ...rowProps }) => (
          <RadioRow
            key={mode}
            isSelected={mode === settings.mode}
            onPress={() => updateSettings({ mode })}
            {...rowProps}
          />
        ))}
      </RowGroup>
      <BellPermissionNotice />
    </Section>
  );
}
