import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/display.js';
import { Icon, Row, RowGroup, Typography } from '../ui';

const COLLAPSED_SOURCE_COUNT = 3;

export default function SourceGroup({ credit, sources }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSources = isExpanded ? sources : sources.slice(0, COLLAPSED_SOURCE_COUNT);
  return (
    <RowGroup>
      <View style={styles.header}>
        <Typography variant="overline" color="teal">
          {credit ? 'Credit' : 'No credit given'}
        </Typography>
        <Typography selectable role="heading" aria-level={2} variant="cardTitle">
          {credit ?? formatCount(sources.length, 'source')}
        </Typography>
      </View>
      {visibleSources.map(({ name, motionCount }) => (
        <Row key={name} label={name} description={formatCount(motionCount, 'motion')} />
      ))}
      {sources.length > COLLAPSED_SOURCE_COUNT && (
        <Row
          aria-expanded={isExpanded}
          label={isExpanded ? 'Show fewer' : `Show all ${formatCount(sources.length, 'source')}`}
          labelColor="accentText"
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="faint" />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ header: { gap: 4, padding: 16 } });
