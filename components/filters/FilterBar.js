import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { countActiveFilters } from '../../domain/motionFilters.js';
import createThemedStyles from '../../styles/createThemedStyles';
import { GUTTER, RADII } from '../../styles/metrics';
import { Chip, IconButton } from '../ui';
import { MAIN_FILTER_GROUPS } from './filterGroups';
import FilterSheet, { MORE_FILTERS_SECTION } from './FilterSheet';

const MAIN_FILTER_NAMES = MAIN_FILTER_GROUPS.map((group) => group.name);

function describeSelection(options, values = []) {
  if (values.length > 1) return String(values.length);
  return options.find((option) => option.value === values[0])?.label;
}

/** One chip a facet, showing what is chosen. Each opens the Filter sheet at its facet. */
export default function FilterBar({ filters, motionQuery, onChange }) {
  const styles = useStyles();
  const [openSection, setOpenSection] = useState(null);
  const otherFilterCount =
    countActiveFilters(filters) - countActiveFilters(filters, MAIN_FILTER_NAMES);

  function applyFilters(nextFilters) {
    setOpenSection(null);
    onChange(nextFilters);
  }
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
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
      <IconButton
        icon="options-outline"
        label={otherFilterCount > 0 ? `More filters, ${otherFilterCount} chosen` : 'More filters'}
        size={22}
        color={otherFilterCount > 0 ? 'onSelected' : 'text'}
        style={[styles.moreButton, otherFilterCount > 0 && styles.activeMoreButton]}
        onPress={() => setOpenSection(MORE_FILTERS_SECTION)}
      />
      {openSection && (
        <FilterSheet
          filters={filters}
          motionQuery={motionQuery}
          firstSection={openSection}
          onApply={applyFilters}
          onClose={() => setOpenSection(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, marginLeft: -GUTTER },
  chips: { gap: 8, paddingLeft: GUTTER },
  moreButton: {
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  activeMoreButton: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
