import { MIN_ROOM_COUNT, SIGNIFICANCE_LEVEL } from '../../domain/balance/assessBalance.js';
import { formatCount } from '../../domain/display.js';
import { BP_POSITION_NAMES } from '../../domain/positions.js';
import { Section, WrapRow } from '../layout';
import { Badge, Card, Typography } from '../ui';
import OutcomeTable from './OutcomeTable';

const SMALLEST_SHOWN_P_VALUE = 0.001;

const OUTCOMES_BY_KIND = {
  ranks: [
    { label: '1st', spokenLabel: 'firsts', color: 'teal' },
    { label: '2nd', spokenLabel: 'seconds', color: 'accentText' },
    { label: '3rd', spokenLabel: 'thirds', color: 'faint' },
    { label: '4th', spokenLabel: 'fourths', color: 'orange' },
  ],
  advancing: [
    { label: 'Through', spokenLabel: 'advanced', color: 'teal' },
    { label: 'Out', spokenLabel: 'eliminated', color: 'orange' },
  ],
  wins: [
    { label: 'Won', spokenLabel: 'wins', color: 'teal' },
    { label: 'Lost', spokenLabel: 'losses', color: 'faint' },
  ],
};

function buildRows({ kind, positions, governmentWins, oppositionWins }) {
  if (kind === 'wins') {
    return [
      { name: 'Government', counts: [governmentWins, oppositionWins] },
      { name: 'Opposition', counts: [oppositionWins, governmentWins] },
    ];
  }
  return Object.entries(BP_POSITION_NAMES)
    .filter(([position]) => positions[position])
    .map(([position, name]) => ({ name, counts: positions[position] }));
}

function VerdictBadge({ balance: { verdict, favouredPosition } }) {
  if (verdict === 'tooFewRooms') return <Badge icon="help-circle" label="Too few rooms to tell" />;
  if (verdict === 'balanced')
    return <Badge tone="teal" icon="checkmark-circle" label="No clear skew" />;
  const favouredName = BP_POSITION_NAMES[favouredPosition] ?? favouredPosition;
  return <Badge tone="gold" icon="warning" label={`Skewed towards ${favouredName}`} />;
}

function describeTest({ pValue, testName }) {
  if (pValue === null) return `It takes at least ${MIN_ROOM_COUNT} rooms to test for skew.`;
  const result =
    pValue < SMALLEST_SHOWN_P_VALUE ? `p < ${SMALLEST_SHOWN_P_VALUE}` : `p = ${pValue.toFixed(3)}`;
  return `${result} (${testName}). Below ${SIGNIFICANCE_LEVEL} counts as skewed.`;
}

export default function SideBalance({ balance }) {
  return (
    <Section title={`Side balance · ${formatCount(balance.roomCount, 'room')}`}>
      <Card>
        <WrapRow>
          <VerdictBadge balance={balance} />
        </WrapRow>
        <OutcomeTable outcomes={OUTCOMES_BY_KIND[balance.kind]} rows={buildRows(balance)} />
        <Typography variant="caption" color="faint">
          {describeTest(balance)}
        </Typography>
      </Card>
    </Section>
  );
}
