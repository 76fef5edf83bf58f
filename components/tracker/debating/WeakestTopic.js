import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../domain/display.js';
import { formatPoints, formatRecord } from '../../../domain/tracker/statText.js';
import useOpenTab from '../../../hooks/navigation/useOpenTab';
import { Button, Card, Typography } from '../../ui';

export default function WeakestTopic({ topic }) {
  const openTab = useOpenTab();
  const { name, rounds, pointsPerRound } = topic;
  const resultText =
    pointsPerRound === null
      ? formatRecord(topic)
      : `${formatPoints(pointsPerRound)} points a round`;
  return (
    <Card>
      <View style={styles.text}>
        <Typography variant="overline" color="orange">
          Weakest topic
        </Typography>
        <Typography variant="heading">{name}</Typography>
        <Typography variant="caption" color="faint">
          {resultText} over {formatCount(rounds, 'round')}
        </Typography>
      </View>
      <Button
        isCompact
        variant="secondary"
        icon="timer-outline"
        label="Practise this"
        onPress={() => openTab('Practice', { topic: name })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ text: { gap: 2 } });
