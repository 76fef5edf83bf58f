import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { countActiveFilters } from '../../domain/motionFilters.js';
import { GUTTER } from '../../styles/metrics';
import { Chip } from '../ui';
import { MAIN_FILTER_GROUPS } from './filterGroups';
import FilterSheet, { MORE_FILTERS_SECTION } from './FilterSheet';

const MAIN_FILTER_NAMES = MAIN_FILTER_GROUPS.map((group) => group.name);

function describeSelection(options, values = []) {
  if (values.length > 1) return String(values.length);
  return options.find((option) => option.value === values[0])?.label;
}

/** One chip a facet, showing what is chosen. Each opens the Filter sheet at its facet. */
export default function FilterBar({ filters, motionQuery, onChange }) {
  const [openSection, setOpenSection] = useState(null);
  const otherFilterCount =
    countActiveFilters(filters) - countActiveFilters(filters, MAIN_FILTER_NAMES);

  function applyFilters(nextFilters) {
    setOpenSection(null);
    onChange(nextFilters);
  }
  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          isIconOnly
          icon="options-outline"
          label="More filters"
          detail={otherFilterCount}
          isSelected={otherFilterCount > 0}
          onPress={() => setOpenSection(MORE_FILTERS_SECTION)}
        />
        {MAIN_FILTER_GROUPS.map(({ name, title, options }) => (
          <Chip
            key={name}
            label={title}
            detail={describeSelection(options, filters[name])}
            trailingIcon="chevron-down"
            isSelected={Boolean(filters[name])}
            onPress={() => setOpenSection(name)}
          />
        ))}
      </ScrollView>
      {openSection && (
        <FilterSheet
          filters={filters}
          motionQuery={motionQuery}
          firstSection={openSection}
          onApply={applyFilters}
          onClose={() => setOpenSection(null)}
        />
      )}
    </>
  );
}

// The row extends into the gutters, so that chips scroll off the edge of the screen.
const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: { gap: 6, paddingHorizontal: GUTTER },
});
