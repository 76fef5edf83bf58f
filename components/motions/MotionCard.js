import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMotionOrigin } from '../../domain/motionText.js';
import { markMatches } from '../../domain/text/markMatches.js';
import { RADII } from '../../styles/metrics';
import SaveMotionButton from '../saved/SaveMotionButton';
import { Badge, Card, Touchable, Typography } from '../ui';
import FacetBadges from './FacetBadges';
import InfoslideExcerpt from './InfoslideExcerpt';
import MarkedText from './MarkedText';

/** `onPress` receives the motion. `action` replaces the Save button in the corner. */
function MotionCard({
  motion,
  highlight = null,
  showsInfoslideExcerpt,
  isSelected,
  action,
  onPress,
}) {
  const origin = formatMotionOrigin(motion);
  return (
    <Card testID="motion-card" isSelected={isSelected} style={styles.card}>
      <Touchable
        role="link"
        aria-current={isSelected}
        onPress={() => onPress(motion)}
        style={styles.content}
      >
        <MarkedText variant="cardTitle" segments={markMatches(motion.text, highlight)} />
        {showsInfoslideExcerpt && (
          <InfoslideExcerpt text={motion.infoslide} highlight={highlight} />
        )}
        {Boolean(origin) && (
          <Typography variant="caption" color="faint">
            {origin}
          </Typography>
        )}
        <FacetBadges
          format={motion.format}
          level={motion.level}
          source={motion.source}
          style={styles.badges}
        >
          {Boolean(motion.infoslide) && (
            <Badge tone="teal" icon="information-circle" label="Infoslide" />
          )}
        </FacetBadges>
      </Touchable>
      <View style={styles.action}>{action ?? <SaveMotionButton isIconOnly motion={motion} />}</View>
    </Card>
  );
}

export default memo(MotionCard);

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { gap: 6, padding: 16, borderRadius: RADII.card },
  badges: { gap: 6, marginTop: 6, paddingRight: 36 },
  action: { position: 'absolute', right: 5, bottom: 5 },
});
