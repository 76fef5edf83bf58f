import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../domain/display.js';
import { formatTabUrl } from '../../../domain/tabs/tabAddress.js';
import useOpenUrl from '../../../hooks/navigation/useOpenUrl';
import { MIN_TOUCH_SIZE } from '../../../styles/metrics';
import { Section } from '../../layout';
import { Banner, Card, Icon, Row, RowGroup, StatStrip, Touchable, Typography } from '../../ui';

function TabLink({ url }) {
  const openUrl = useOpenUrl();
  return (
    <Touchable role="link" onPress={() => openUrl(url, 'the tab')} style={styles.link}>
      <Typography variant="chip" color="accentText" style={styles.linkText}>
        {formatTabUrl(url)}
      </Typography>
      <Icon name="open-outline" size={16} color="accentText" />
    </Touchable>
  );
}

function ContributorNotes({ submissions }) {
  const notes = submissions.filter(({ tournamentName, note }) => tournamentName || note);
  if (notes.length === 0) return null;
  return (
    <Section title="From contributors">
      <RowGroup>
        {notes.map(({ id, tournamentName, note }) => (
          <Row
            key={id}
            icon="chatbubble-outline"
            label={tournamentName ?? 'Note'}
            description={note}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export default function PreviewSummary({ review }) {
  const { url, details, rounds, isFinished, changedPages, failedPages } = review;
  const stats = [
    { label: 'Motions', value: formatNumber(rounds.flatMap((round) => round.motions).length) },
    { label: 'Speakers', value: formatNumber(review.speakerCount) },
    { label: 'Judges', value: formatNumber(review.judgeCount) },
  ];
  return (
    <>
      <Card variant="hero">
        <View>
          <Typography role="heading" aria-level={2} variant="title">
            {details.name}
          </Typography>
          <TabLink url={url} />
        </View>
        <StatStrip stats={stats} />
      </Card>
      {changedPages.length > 0 && (
        <Banner
          icon="sync-outline"
          message={`Changed since its last review: ${changedPages.join(', ')}.`}
        />
      )}
      {failedPages.length > 0 && (
        <Banner
          tone="gold"
          icon="alert-circle-outline"
          message={`These pages could not be read: ${failedPages.join(', ')}.`}
        />
      )}
      {!isFinished && (
        <Banner
          icon="time-outline"
          message="The tab does not show its final yet. Once approved, it is checked daily for up to 30 days."
        />
      )}
      <ContributorNotes submissions={review.submissions} />
    </>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE },
  linkText: { flexShrink: 1, minWidth: 0 },
});
