import { formatCount } from '../../domain/display.js';
import { WrapRow } from '../layout';
import { Badge, Typography } from '../ui';

export default function RoleBadges({ person }) {
  return (
    <WrapRow>
      {person.roles.map((role) => (
        <Badge key={role} label={role} tone={role === 'Judge' ? 'teal' : 'accent'} />
      ))}
      <Typography variant="caption" color="faint">
        {formatCount(person.tournamentCount, 'tournament')}
      </Typography>
    </WrapRow>
  );
}
