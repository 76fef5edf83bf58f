import { markMatches } from '../../domain/text/markMatches.js';
import useHasLargeText from '../../hooks/layout/useHasLargeText';
import MarkedText from './MarkedText';

const LEADING_CONTEXT_LENGTH = 40;

function shortenLeadingText(text) {
  if (text.length <= LEADING_CONTEXT_LENGTH) return text;
  return `…${text.slice(-LEADING_CONTEXT_LENGTH).replace(/^\S* /, '')}`;
}

/** A few lines of an infoslide, starting just before its first match. */
export default function InfoslideExcerpt({ text, highlight }) {
  // With large text, the leading context alone can fill three lines.
  const lineCount = useHasLargeText() ? 5 : 3;
  if (!text) return null;
  const [first, ...others] = markMatches(text.replace(/\s+/g, ' '), highlight);
  const leading = first.isMatch ? first : { text: shortenLeadingText(first.text) };
  return (
    <MarkedText
      variant="caption"
      color="secondary"
      numberOfLines={lineCount}
      segments={[leading, ...others]}
    />
  );
}
