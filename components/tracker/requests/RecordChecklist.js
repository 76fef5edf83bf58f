import { useState } from 'react';
import { isSearchable } from '../../../domain/catalogue/limits.js';
import { formatCount, joinDetails } from '../../../domain/display.js';
import { toggleValue } from '../../../domain/motionFilters.js';
import { formatLatestAppearance } from '../../../domain/tracker/statText.js';
import { useRecordSearch } from '../../../hooks/tracker/useRecordRequests';
import useDebouncedValue from '../../../hooks/useDebouncedValue';
import { Section } from '../../layout';
import { Banner, Icon, QueryContent, Row, RowGroup, SearchField, ShowMoreButton } from '../../ui';

function RecordRow({ person, isLinked, isChecked, onPress }) {
  return (
    <Row
      role="checkbox"
      aria-checked={isChecked}
      label={joinDetails([person.name, isLinked && 'Sent from this profile'])}
      description={joinDetails([
        `Record ${person.id}`,
        person.institution,
        formatCount(person.tournamentCount, 'tournament'),
        formatLatestAppearance(person),
      ])}
      trailing={<Icon name={isChecked ? 'checkbox' : 'square-outline'} color="accentText" />}
      onPress={onPress}
    />
  );
}

/** Finds the records that `request` may mean, and reports the chosen ids through `onChange`. */
export default function RecordChecklist({ request, personIds, onChange }) {
  const [text, setText] = useState(request.name);
  const searchText = useDebouncedValue(text.trim());
  const query = useRecordSearch(searchText);

  // A new search clears the choice, so that a decision never applies to a record that is not shown.
  function changeSearch(nextText) {
    setText(nextText);
    onChange([]);
  }
  function renderRecords() {
    if (query.items.length === 0) return <Banner message="No record has this name." />;
    return (
      <RowGroup>
        {query.items.map((person) => (
          <RecordRow
            key={person.id}
            person={person}
            isLinked={person.id === request.personId}
            isChecked={personIds.includes(person.id)}
            onPress={() => onChange(toggleValue(personIds, person.id))}
          />
        ))}
      </RowGroup>
    );
  }
  return (
    <Section title="Tick the records to change">
      <SearchField label="Search records" value={text} onChangeText={changeSearch} />
      {isSearchable(searchText) && (
        <QueryContent query={query} skeletonCardCount={1}>
          {renderRecords}
        </QueryContent>
      )}
      <ShowMoreButton query={query} />
    </Section>
  );
}
