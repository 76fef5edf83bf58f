import { WrapRow } from '../layout';
import { Badge, Card, Typography } from '../ui';
import FacetBadges from './FacetBadges';
import Infoslide from './Infoslide';

/** A motion in full, with its infoslide and topics. */
export default function MotionHero({ motion, highlight }) {
  const topics = motion.topicTypes ?? [];
  return (
    <Card variant="hero">
      <FacetBadges
        format={motion.format}
        level={motion.level}
        region={motion.region}
        source={motion.source}
      />
      <Typography selectable testID="motion-text" variant="motion">
        {motion.text}
      </Typography>
      <Infoslide isInitiallyExpanded text={motion.infoslide} highlight={highlight} />
      {topics.length > 0 && (
        <WrapRow>
          {topics.map((topic) => (
            <Badge key={topic} tone="accent" label={topic} />
          ))}
        </WrapRow>
      )}
    </Card>
  );
}
