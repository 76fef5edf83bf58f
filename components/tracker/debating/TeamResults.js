import { formatRecord, MISSING_VALUE } from '../../../domain/tracker/statText.js';
import { Section } from '../../layout';
import { Card, Row, RowGroup, StatStrip } from '../../ui';

const PLACING_LABELS = ['Firsts', 'Seconds', 'Thirds', 'Fourths'];

export default function TeamResults({ summary }) {
  const { placings, outroundsAdvanced, outroundsEliminated } = summary;
  const outroundCount = outroundsAdvanced + outroundsEliminated;
  return (
    <Section title="Results">
      {placings && (
        <Card>
          <StatStrip
            stats={placings.map((value, index) => ({ label: PLACING_LABELS[index], value }))}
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
