import { useState } from 'react';
import { formatCount, joinDetails } from '../../domain/display.js';
import { useFacetCounts } from '../../hooks/library/useLibraryQueries';
import useHasLargeText from '../../hooks/layout/useHasLargeText';
import { Button, ButtonRow, Sheet } from '../ui';
import ContentFilter from './ContentFilter';
import FacetFilter from './FacetFilter';
import { MAIN_FILTER_GROUPS, WORDING_FILTER_GROUP } from './filterGroups';
import YearFilter from './YearFilter';

export const MORE_FILTERS_SECTION = 'more';
const SECTION_NAMES = [...MAIN_FILTER_GROUPS.map(({ name }) => name), MORE_FILTERS_SECTION];

function FilterSection({ name, ...props }) {
  const group = MAIN_FILTER_GROUPS.find((candidate) => candidate.name === name);
  if (group) return <FacetFilter group={group} {...props} />;
  return (
    <>
      <YearFilter {...props} />
      <ContentFilter {...props} />
      <FacetFilter group={WORDING_FILTER_GROUP} {...props} />
    </>
  );
}

/** Edits a draft of `filters` with live counts. The section named `firstSection` comes first. */
export default function FilterSheet({ filters, motionQuery = {}, firstSection, onApply, onClose }) {
  const hasLargeText = useHasLargeText();
  const [draft, setDraft] = useState(filters);
  const { data: counts } = useFacetCounts({
    ...draft,
    q: motionQuery.q,
    searchIn: motionQuery.searchIn,
  });
  const sectionNames = [firstSection, ...SECTION_NAMES.filter((name) => name !== firstSection)];

  // With large text, the total would wrap the pinned footer over most of the sheet.
  const total = counts && !hasLargeText && formatCount(counts.total, 'motion');
  const footer = (
    <ButtonRow>
      <Button isCompact variant="outline" label="Reset" onPress={() => setDraft({})} />
      <Button isCompact label={joinDetails(['Apply', total])} onPress={() => onApply(draft)} />
    </ButtonRow>
  );
  return (
    <Sheet title="Filters" footer={footer} onClose={onClose}>
      {sectionNames.map((name) => (
        <FilterSection
          key={name}
          name={name}
          filters={draft}
          counts={counts}
          onChange={(changes) => setDraft({ ...draft, ...changes })}
        />
      ))}
    </Sheet>
  );
}
