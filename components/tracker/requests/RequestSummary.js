import { formatDate } from '../../../domain/display.js';
import { WrapRow } from '../../layout';
import { Badge, Card, Typography } from '../../ui';

/** With `onPress`, a shortened card for the queue. Without it, the whole request. */
export default function RequestSummary({ request, onPress, ...props }) {
  const { kind, name, details, email, createdAt } = request;
  return (
    <Card onPress={onPress} {...props}>
      <WrapRow>
        <Badge label={kind} tone={kind === 'Removal' ? 'danger' : 'accent'} />
        <Typography variant="caption" color="faint">
          {formatDate(createdAt)}
        </Typography>
      </WrapRow>
      <Typography variant="cardTitle">{name}</Typography>
      {details !== '' && (
        <Typography color="secondary" numberOfLines={onPress ? 2 : undefined}>
          {details}
        </Typography>
      )}
      {!onPress && (
        <Typography selectable variant="caption" color="faint">
          {email ?? 'No email address given'}
        </Typography>
      )}
    </Card>
  );
}
