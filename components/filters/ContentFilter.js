import { Section, WrapRow } from '../layout';
import FilterChip from './FilterChip';
import { CONTENT_FILTER_OPTIONS } from './filterGroups';

export default function ContentFilter({ filters, counts, onChange }) {
  return (
    <Section title="Comes with">
      <WrapRow role="group" aria-label="Comes with">
        {CONTENT_FILTER_OPTIONS.map(({ name, value, label }) => {
          const isSelected = filters[name] === value;
          return (
            <FilterChip
              key={label}

              label={label}
              motionCount={counts && (counts[name][value] ?? 0)}
              isSelected={isSelected}
              onPress={() => onChange({ [name]: isSelected ? undefined : value })}
            />
          );
        })}
      </WrapRow>
    </Section>
  );
}
