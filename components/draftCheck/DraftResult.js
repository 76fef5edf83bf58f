import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../domain/display.js';
import { formatMotionOrigin } from '../../domain/motionText.js';
import { markDifferences } from '../../domain/text/markDifferences.js';
import { useOpenMotion } from '../../hooks/library/useOpenMotion';
import { WrapRow } from '../layout';
import MarkedText from '../motions/MarkedText';
import { Badge, Button, Card, RowGroup, Touchable, Typography } from '../ui';

const VERDICT_BADGES = {
  same: { tone: 'danger', icon: 'alert-circle', label: 'Set before' },
  close: { tone: 'gold', icon: 'warning', label: 'Close to a past motion' },
  new: { tone: 'teal', icon: 'checkmark-circle', label: 'No match' },
};

function MatchRow({ draftText, motion }) {
  const openMotion = useOpenMotion();
  return (
    <Touchable role="link" onPress={() => openMotion(motion)} style={styles.match}>
      <MarkedText color="secondary" segments={markDifferences(draftText, motion.text).motion} />
      <Typography variant="caption" color="faint">
        {formatMotionOrigin(motion)}
      </Typography>
    </Touchable>
  );
}

/** One draft's verdict and nearest motions, with the words that differ marked. */
export default function DraftResult({ result: { text, verdict, matches } }) {
  const isMatched = verdict !== 'new';
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedCount = isMatched ? 1 : 0;
  const shownCount = isExpanded ? matches.length : collapsedCount;
  const extraCount = matches.length - collapsedCount;
  const expandLabel = isMatched
    ? `Show ${extraCount} more`
    : `Show ${formatCount(extraCount, 'nearest motion')}`;
  return (
    <Card testID="draft-result">
      <WrapRow>
        <Badge {...VERDICT_BADGES[verdict]} />
      </WrapRow>
      <MarkedText
        variant="cardTitle"
        segments={isMatched ? markDifferences(text, matches[0].text).draft : [{ text }]}
      />
      {shownCount > 0 && (
        <RowGroup>
          {matches.slice(0, shownCount).map((motion) => (
            <MatchRow key={motion.id} draftText={text} motion={motion} />
          ))}
        </RowGroup>
      )}
      {extraCount > 0 && (
        <Button
          isCompact
          variant="plain"
          aria-expanded={isExpanded}
          label={isExpanded ? 'Show fewer' : expandLabel}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ match: { gap: 4, padding: 14 } });
