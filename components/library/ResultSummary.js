import { StyleSheet, View } from 'react-native';
import { MIN_SEARCH_LENGTH } from '../../domain/catalogue/limits.js';
import { formatCount } from '../../domain/display.js';
import useHasLargeText from '../../hooks/layout/useHasLargeText';
import { WrapRow } from '../layout';
import { Button, Chip, IconButton, ListStatus } from '../ui';

function describeResults(total, isTooShort) {
  if (isTooShort) return `Type at least ${MIN_SEARCH_LENGTH} characters`;
  return total === undefined ? '' : formatCount(total, 'motion');
}

function FeedControls({ search }) {
  const hasLargeText = useHasLargeText();
  const isRandom = Boolean(search.motionQuery.seed);
  return (
    <View style={styles.controls}>
      {search.hasFilters && (
        <Button
          isCompact
          variant="plain"
          label={hasLargeText ? 'Clear' : 'Clear filters'}
          aria-label="Clear filters"
          onPress={() => search.setFilters({})}
        />
      )}
      {isRandom && (
        <IconButton
          icon="refresh"
          label="New sample"
          color="accentText"
          size={22}
          onPress={search.shuffleFeed}
        />
      )}
      <Chip
        role="switch"
        icon="shuffle"
        label="Random feed"
        isIconOnly={hasLargeText || search.hasFilters || search.isTooShort}
        isSelected={isRandom}
        onPress={search.toggleRandomFeed}
      />
    </View>
  );
}

/** The number of results, with the controls that change which ones are shown first. */
export default function ResultSummary({ search, total }) {
  return (
    <WrapRow style={styles.row}>
      <ListStatus testID="result-count" style={styles.count}>
        {describeResults(total, search.isTooShort)}
      </ListStatus>
      {total !== 0 && <FeedControls search={search} />}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', gap: 4 },
  count: { flexGrow: 1, flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
