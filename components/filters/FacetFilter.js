import { toggleValue } from '../../domain/motionFilters.js';
import { Section, WrapRow } from '../layout';
import FilterChip from './FilterChip';

/** The choices of one facet. */
export default function FacetFilter({
  group: { name, title, options },
  filters,
  counts,
  onChange,
}) {
  return (
    <Section title={title}>
      <WrapRow role="group" aria-label={title}>
        {options.map(({ value, label }) => (
          <FilterChip
            key={value}

            label={label}
            motionCount={counts && (counts[name][value] ?? 0)}
            isSelected={filters[name]?.includes(value)}
            onPress={() => onChange({ [name]: toggleValue(filters[name], value) })}
          />
        ))}
      </WrapRow>
    </Section>
  );
}
