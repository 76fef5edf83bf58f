import { formatCount, joinDetails } from '../../../domain/display.js';
import { FORMAT_LABELS } from '../../../domain/facets.js';
import { Row, RowGroup, Typography } from '../../ui';

/** The collapsed form, which leaves a phone's screen to the results. */
export default function RequestSummary({
  request: { topicAreas, format, level, count },
  ...props
}) {
  return (
    <RowGroup>
      <Row
        icon="options-outline"
        label={topicAreas.join(', ')}
        description={joinDetails([FORMAT_LABELS[format], level, formatCount(count, 'motion')])}
        trailing={
          <Typography variant="button" color="accentText">
            Change
          </Typography>
        }
        {...props}
      />
    </RowGroup>
  );
}
