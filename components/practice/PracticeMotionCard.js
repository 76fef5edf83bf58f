import { formatMotionOrigin } from '../../domain/motionText.js';
import Infoslide from '../motions/Infoslide';
import { Card, Typography } from '../ui';

/** A round's motion in full, with its infoslide, followed by any `children`. */
export default function PracticeMotionCard({
  motion,
  isHero,
  showsInfoslide,
  textProps,
  children,
}) {
  const origin = formatMotionOrigin(motion);
  return (
    <Card variant={isHero ? 'hero' : 'list'}>
      <Typography
        selectable
        testID="practice-motion"
        variant={isHero ? 'title' : 'cardTitle'}
        {...textProps}
      >
        {motion.text}
      </Typography>
      {Boolean(origin) && (
        <Typography variant="caption" color="faint">
          {origin}
        </Typography>
      )}
      <Infoslide key={motion.text} text={motion.infoslide} isInitiallyExpanded={showsInfoslide} />
      {children}
    </Card>
  );
}
