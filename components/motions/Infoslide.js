import { useState } from 'react';
import { View } from 'react-native';
import { markMatches } from '../../domain/text/markMatches.js';
import createThemedStyles from '../../styles/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII } from '../../styles/metrics';
import { Icon, Touchable, Typography } from '../ui';
import MarkedText from './MarkedText';

export default function Infoslide({ text, highlight = null, isInitiallyExpanded = false }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (!text) return null;
  return (
    <View style={styles.panel}>
      <Touchable
        aria-label="Infoslide"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Icon name="information-circle" size={20} color="teal" />
        <Typography variant="chip" color="teal" style={styles.title}>
          Infoslide
        </Typography>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="faint" />
      </Touchable>
      {isExpanded && (
        <MarkedText
          selectable
          testID="infoslide-text"
          color="secondary"
          segments={markMatches(text, highlight)}
          style={styles.text}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    borderRadius: RADII.banner,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.banner,
  },
  title: { flex: 1 },
  text: { paddingHorizontal: 14, paddingBottom: 14 },
}));
