import { FORMAT_LABELS } from '../../domain/facets.js';
import AiBadge from '../ai/AiBadge';
import { WrapRow } from '../layout';
import { Badge } from '../ui';

/** The format, level and region of a motion or a tournament, followed by any other badges. */
export default function FacetBadges({ format, level, region, source, style, children }) {
  return (
    <WrapRow style={style}>
      {format === 'Other' ? (
        <Badge label="Other format" />
      ) : (
        <Badge tone="gold" label={FORMAT_LABELS[format]} />
      )}
      {level && <Badge label={level} />}
      {region && <Badge label={region} />}
      {source === 'Generated' && <AiBadge />}
      {children}
    </WrapRow>
  );
}
