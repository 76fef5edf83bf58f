import { formatNumber } from '../../domain/display.js';
import { toggleValue } from '../../domain/motionFilters.js';
import { Section, WrapRow } from '../layout';
import { Chip } from '../ui';

/** The choices of one facet. `counts` is undefined while loading and offline. */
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
          <Chip
            key={value}
            role="checkbox"
            label={label}
            detail={counts && formatNumber(counts[name][value] ?? 0)}
            isSelected={filters[name]?.includes(value)}
            onPress={() => onChange({ [name]: toggleValue(filters[name], value) })}
          />
        ))}
      </WrapRow>
    </Section>
  );
}
