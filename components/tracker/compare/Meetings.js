import { StyleSheet, View } from 'react-native';
import { formatCount, joinDetails } from '../../../domain/display.js';
import { formatMotionOrigin } from '../../../domain/motionText.js';
import { compareMeetings, findLeadingSide } from '../../../domain/tracker/comparison.js';
import { formatResult, MISSING_VALUE } from '../../../domain/tracker/statText.js';
import useOpenRound from '../../../hooks/tracker/useOpenRound';
import { Section } from '../../layout';
import { Card, QueryContent, RowGroup, Typography } from '../../ui';
import ComparisonRow from './ComparisonRow';

// Each name has half of a phone's width.
const MAX_NAME_SCALE = 1.3;

function ColumnName(props) {
  return (
    <Typography
      variant="chip"
      maxFontSizeMultiplier={MAX_NAME_SCALE}
      style={styles.name}
      {...props}
    />
  );
}

function MeetingCard({ meeting, names }) {
  const openRound = useOpenRound();
  const { sides, roundLabel, motionText } = meeting;
  return (
    <Card role="link" testID="meeting-card" onPress={() => openRound(meeting)} style={styles.card}>
      <View style={styles.text}>
        <Typography variant="chip">{formatMotionOrigin(meeting)}</Typography>
        {motionText !== null && (
          <Typography variant="caption" color="faint">
            {motionText}
          </Typography>
        )}
      </View>
      <ComparisonRow
        variant="badge"
        names={names}
        label={sides[0].position ? `${sides[0].position} v ${sides[1].position}` : 'Result'}
        texts={sides.map(({ result }) => formatResult({ result, roundLabel }) || MISSING_VALUE)}
        higherIndex={findLeadingSide(meeting)}
      />
    </Card>
  );
}

function MeetingList({ meetings, names }) {
  const opposedMeetings = meetings.filter(({ isSameTeam }) => !isSameTeam);
  const teammateCount = meetings.length - opposedMeetings.length;
  return (
    <>
      <Typography color="secondary">
        {joinDetails([
          opposedMeetings.length > 0
            ? `${formatCount(opposedMeetings.length, 'round')} as opponents, in any format`
            : 'No rounds as opponents yet',
          teammateCount > 0 && `${formatCount(teammateCount, 'round')} as teammates`,
        ])}
      </Typography>
      {opposedMeetings.length > 0 && (
        <RowGroup>
          <View aria-hidden style={styles.names}>
            <ColumnName>{names[0]}</ColumnName>
            <ColumnName align="right">{names[1]}</ColumnName>
          </View>
          <ComparisonRow names={names} {...compareMeetings(opposedMeetings)} />
        </RowGroup>
      )}
      {opposedMeetings.map((meeting) => (
        <MeetingCard key={meeting.id} meeting={meeting} names={names} />
      ))}
    </>
  );
}

export default function Meetings({ query, names }) {
  return (
    <Section title="When they met">
      <QueryContent query={query} skeletonCardCount={1}>
        {({ items }) => <MeetingList meetings={items} names={names} />}
      </QueryContent>
    </Section>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', gap: 16, paddingVertical: 12, paddingHorizontal: 16 },
  name: { flex: 1 },
  card: { gap: 0, padding: 0 },
  text: { paddingTop: 14, paddingHorizontal: 16 },
});
