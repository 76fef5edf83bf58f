import { memo } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../domain/display.js';
import useHasLargeText from '../../hooks/layout/useHasLargeText';
import createThemedStyles from '../../styles/createThemedStyles';
import { RADII } from '../../styles/metrics';
import { Card, Icon, Typography } from '../ui';

function ListCard({ list, isSelected, onPress }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const summary = list.description ?? list.motions[0]?.text;
  return (
    <Card
      role="link"
      testID="list-card"
      aria-current={isSelected}
      isSelected={isSelected}
      onPress={() => onPress(list.id)}
    >
      <View style={styles.header}>
        {!hasLargeText && (
          <View style={styles.iconBackground}>
            <Icon name="bookmark" size={20} color="accentText" />
          </View>
        )}
        <View style={styles.title}>
          <Typography variant="cardTitle">{list.name}</Typography>
          <Typography variant="caption" color="faint">
            {formatCount(list.motions.length, 'motion')}
          </Typography>
        </View>
        <Icon name="chevron-forward" size={18} color="faint" />
      </View>
      {Boolean(summary) && (
        <Typography variant="caption" color="secondary" numberOfLines={2}>
          {summary}
        </Typography>
      )}
    </Card>
  );
}

export default memo(ListCard);

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  iconBackground: { padding: 12, borderRadius: RADII.banner, backgroundColor: colors.accentTint },
  title: { flex: 1 },
}));
