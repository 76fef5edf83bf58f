import { formatNumber } from '../../domain/display.js';
import { Chip } from '../ui';

/** One choice of the Filter sheet. `motionCount` is undefined while loading and offline. */
export default function FilterChip({ motionCount, ...props }) {
  return (
    <Chip
      role="checkbox"
      labelColor={motionCount === 0 ? 'faint' : 'text'}
      detail={motionCount !== undefined && formatNumber(motionCount)}
      {...props}
    />
  );
}
