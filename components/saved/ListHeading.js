import { StyleSheet, View } from 'react-native';
import { formatCount, joinDetails } from '../../domain/display.js';
import { Card, Typography } from '../ui';

/** A list's name, size and description, above the actions in `children`. */
export default function ListHeading({ list, detail, children }) {
  return (
    <Card variant="hero">
      <View style={styles.text}>
        <Typography variant="overline" color="teal">
          {joinDetails([formatCount(list.motions.length, 'motion'), detail])}
        </Typography>
        <Typography role="heading" aria-level={2} variant="display">
          {list.name}
        </Typography>
        {Boolean(list.description) && (
          <Typography selectable color="secondary">
            {list.description}
          </Typography>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { gap: 6 } });
