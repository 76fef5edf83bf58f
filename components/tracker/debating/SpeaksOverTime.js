import { StyleSheet, View } from 'react-native';
import { formatCount, joinDetails } from '../../../domain/display.js';
import { formatTournamentTitle } from '../../../domain/motionText.js';
import { formatSpeaks, formatSpeechCount } from '../../../domain/tracker/statText.js';
import { Section } from '../../layout';
import { Card, Typography } from '../../ui';
import LineChart from '../charts/LineChart';
import { MAX_CHART_SCALE } from '../charts/lineChartLayout';

function buildTournamentSeries(appearances) {
  return {
    caption: `Average at each of ${formatCount(appearances.length, 'tournament')}`,
    formatValue: formatSpeaks,
    points: appearances
      .map(({ tournamentName, year, avgSpeaks }) => ({
        label: formatTournamentTitle(tournamentName, year),
        value: avgSpeaks,
      }))
      .reverse(),
  };
}

function buildRoundSeries({ id, tournamentName, year }, history) {
  return {
    caption: formatTournamentTitle(tournamentName, year),
    formatValue: String,
    points: history
      .filter(({ appearanceId, speaks }) => appearanceId === id && speaks !== null)
      .map(({ roundLabel, speaks }) => ({ label: roundLabel, value: speaks })),
  };
}

function AxisLabel(props) {
  return (
    <Typography
      variant="caption"
      color="faint"
      maxFontSizeMultiplier={MAX_CHART_SCALE}
      style={styles.axisLabel}
      {...props}
    />
  );
}

/** Charts one format's `appearances`: by tournament, or by round while there is only one. */
export default function SpeaksOverTime({ appearances, history, speechCount }) {
  const scoredAppearances = appearances.filter(({ speeches }) => speeches > 0);
  if (scoredAppearances.length === 0) return null;

  const { caption, points, formatValue } =
    scoredAppearances.length > 1
      ? buildTournamentSeries(scoredAppearances)
      : buildRoundSeries(scoredAppearances[0], history);
  const pointTexts = points.map(({ label, value }) => `${label}, ${formatValue(value)}`);
  return (
    <Section title="Speaks over time">
      <Card>
        <Typography variant="caption" color="secondary">
          {joinDetails([caption, formatSpeechCount(speechCount)])}
        </Typography>
        <LineChart
          values={points.map(({ value }) => value)}
          formatValue={formatValue}
          description={`Speaks over time: ${pointTexts.join('; ')}`}
        />
        <View aria-hidden style={styles.axis}>
          <AxisLabel>{points[0].label}</AxisLabel>
          {points.length > 1 && <AxisLabel align="right">{points.at(-1).label}</AxisLabel>}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', gap: 8, marginTop: -10 },
  axisLabel: { flex: 1 },
});
