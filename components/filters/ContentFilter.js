import { formatNumber } from '../../domain/display.js';
import { Section, WrapRow } from '../layout';
import { Chip } from '../ui';
import { CONTENT_FILTER_OPTIONS } from './filterGroups';

export default function ContentFilter({ filters, counts, onChange }) {
  return (
    <Section title="Comes with">
      <WrapRow role="group" aria-label="Comes with">
        {CONTENT_FILTER_OPTIONS.map(({ name, value, label }) => {
          const isSelected = filters[name] === value;
          return (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              detail={counts && formatNumber(counts[name][value] ?? 0)}
              isSelected={isSelected}
              onPress={() => onChange({ [name]: isSelected ? undefined : value })}
            />
          );
        })}
      </WrapRow>
    </Section>
  );
}
