import { StyleSheet, View } from 'react-native';
import { formatDate, formatNumber } from '../../domain/display.js';
import { useLibrarySummary } from '../../hooks/library/useLibraryQueries';
import { Section } from '../layout';
import { RowGroup, StatStrip } from '../ui';
import LinkRow from './LinkRow';

export default function LibrarySection() {
  const { data: summary } = useLibrarySummary();
  const stats = [
    { label: 'Motions', value: summary ? formatNumber(summary.motionCount) : '–' },
    { label: 'Tournaments', value: summary ? formatNumber(summary.tournamentCount) : '–' },
  ];
  return (
    <Section title="Library">
      <RowGroup>
        <View testID="library-size" style={styles.stats}>
          <StatStrip stats={stats} />
        </View>
        <LinkRow
          routeName="Sources"
          icon="library-outline"
          label="Sources and credits"
          description={summary && `Last updated ${formatDate(summary.updatedAt)}`}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ stats: { paddingVertical: 16 } });
