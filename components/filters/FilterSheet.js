import { Fragment, useState } from 'react';
import { formatCount, joinDetails } from '../../domain/display.js';
import { useFacetCounts } from '../../hooks/library/useLibraryQueries';
import { Button, ButtonRow, Sheet } from '../ui';
import ContentFilter from './ContentFilter';
import FacetFilter from './FacetFilter';
import { MAIN_FILTER_GROUPS, WORDING_FILTER_GROUP } from './filterGroups';
import YearFilter from './YearFilter';

export const MORE_FILTERS_SECTION = 'more';

/** Edits a draft of `filters` with live counts. The section named `firstSection` comes first. */
export default function FilterSheet({
  filters,
  motionQuery = {},
  firstSection = 'format',
  onApply,
  onClose,
}) {
  const [draft, setDraft] = useState(filters);
  const { data: counts } = useFacetCounts({
    ...draft,
    q: motionQuery.q,
    searchIn: motionQuery.searchIn,
  });

  const sectionProps = {
    filters: draft,
    counts,
    onChange: (changes) => setDraft({ ...draft, ...changes }),
  };
  const sections = {
    ...Object.fromEntries(
      MAIN_FILTER_GROUPS.map((group) => [
        group.name,
        <FacetFilter key={group.name} group={group} {...sectionProps} />,
      ]),
    ),
    [MORE_FILTERS_SECTION]: (
      <Fragment key={MORE_FILTERS_SECTION}>
        <YearFilter {...sectionProps} />
        <ContentFilter {...sectionProps} />
        <FacetFilter group={WORDING_FILTER_GROUP} {...sectionProps} />
      </Fragment>
    ),
  };
  const { [firstSection]: leadingSection, ...otherSections } = sections;

  const footer = (
    <ButtonRow>
      <Button variant="outline" label="Reset" onPress={() => setDraft({})} />
      <Button
        label={joinDetails(['Apply', counts && formatCount(counts.total, 'motion')])}
        onPress={() => onApply(draft)}
      />
    </ButtonRow>
  );
  return (
    <Sheet title="Filters" footer={footer} onClose={onClose}>
      {leadingSection}
      {Object.values(otherSections)}
    </Sheet>
  );
}
