import { formatOrdinal, formatRecord, MISSING_VALUE } from '../../../domain/tracker/statText.js';
import { Section } from '../../layout';
import { Card, Row, RowGroup, StatStrip } from '../../ui';

export default function TeamResults({ summary }) {
  const { placings, breaks, tournaments, outroundsAdvanced, outroundsEliminated } = summary;
  const outroundCount = outroundsAdvanced + outroundsEliminated;
  return (
    <Section title="Results">
      {placings && (
        <Card>
          <StatStrip
            stats={placings.map((value, index) => ({ label: formatOrdinal(index + 1), value }))}
          />
        </Card>
      )}
      <RowGroup>
        <Row
          icon="podium-outline"
          label="Wins and losses"
          description={placings ? 'Firsts and seconds count as wins' : 'In preliminary rounds'}
          value={formatRecord(summary)}
        />
        <Row
          icon="mic-outline"
          iconColor="teal"
          label="Best speech"
          value={summary.bestSpeaks ?? MISSING_VALUE}
        />
        <Row
          icon="ribbon-outline"
          iconColor="orange"
          label="Breaks"
          value={`${breaks} of ${tournaments}`}
        />
        {outroundCount > 0 && (
          <Row
            icon="trophy-outline"
            iconColor="gold"
            label="Outrounds won"
            value={`${outroundsAdvanced} of ${outroundCount}`}
          />
        )}
      </RowGroup>
    </Section>
  );
}
