import { joinDetails } from '../../../domain/display.js';
import { formatDuration } from '../../../domain/timer/durations.js';
import { floorToSeconds } from '../../../domain/timer/round.js';
import { OUTCOME_LABELS } from '../../../domain/timer/summary.js';
import useHasLargeText from '../../../hooks/layout/useHasLargeText';
import { Section } from '../../layout';
import { Row, RowGroup } from '../../ui';

function getProgressProps({ usedMs, outcome }, isCurrent) {
  if (isCurrent) return { icon: 'mic', iconColor: 'accentText', progress: 'Now' };
  if (outcome === 'skipped') {
    return { icon: 'play-skip-forward', iconColor: 'faint', progress: OUTCOME_LABELS.skipped };
  }
  const progress = usedMs > 0 && `${formatDuration(floorToSeconds(usedMs))} used`;
  return outcome
    ? { icon: 'checkmark-circle', iconColor: 'success', progress }
    : { icon: 'ellipse-outline', iconColor: 'faint', progress };
}

export default function RunningOrder({ round }) {
  const hasLargeText = useHasLargeText();
  return (
    <Section title="Running order">
      <RowGroup>
        {round.slots.map((slot, index) => {
          const { progress, icon, iconColor } = getProgressProps(
            round.results[index],
            index === round.slotIndex,
          );
          const isOwnSide = !slot.isPrep && slot.side === round.side;
          return (
            <Row
              key={index}
              label={slot.name}
              description={joinDetails([progress, isOwnSide && 'Your side'])}
              value={formatDuration(slot.seconds)}
              icon={hasLargeText ? undefined : icon}
              iconColor={iconColor}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
