import { Section, WrapRow } from '../layout';
import { Chip, Row, RowGroup, Stepper } from '../ui';

const RECENT_YEAR_SPANS = [2, 5, 10];

function RecentYearChips({ firstYear, lastYear, filters, onChange }) {
  const startYears = RECENT_YEAR_SPANS.map((span) => lastYear - span + 1).filter(
    (year) => year > firstYear,
  );
  return (
    <WrapRow>
      {startYears.map((year) => {
        const isSelected = filters.yearFrom === year && filters.yearTo === undefined;
        return (
          <Chip
            key={year}
            role="checkbox"
            label={`Since ${year}`}
            isSelected={isSelected}
            onPress={() => onChange({ yearFrom: isSelected ? undefined : year, yearTo: undefined })}
          />
        );
      })}
    </WrapRow>
  );
}

/** A range within the years that have motions. An end at its limit sets no filter. */
export default function YearFilter({ filters, counts, onChange }) {
  const years = [...Object.keys(counts?.year ?? {}), filters.yearFrom, filters.yearTo]
    .map(Number)
    .filter(Number.isFinite);
  if (years.length === 0) return null;

  const firstYear = Math.min(...years);
  const lastYear = Math.max(...years);
  const { yearFrom = firstYear, yearTo = lastYear } = filters;
  const changeYearFrom = (year) => onChange({ yearFrom: year === firstYear ? undefined : year });
  const changeYearTo = (year) => onChange({ yearTo: year === lastYear ? undefined : year });
  return (
    <Section title="Years">
      <RecentYearChips
        firstYear={firstYear}
        lastYear={lastYear}
        filters={filters}
        onChange={onChange}
      />
      <RowGroup>
        <Row
          label="From"
          trailing={
            <Stepper
              label="first year"
              value={yearFrom}
              min={firstYear}
              max={yearTo}
              onChange={changeYearFrom}
            />
          }
        />
        <Row
          label="To"
          trailing={
            <Stepper
              label="last year"
              value={yearTo}
              min={yearFrom}
              max={lastYear}
              onChange={changeYearTo}
            />
          }
        />
      </RowGroup>
    </Section>
  );
}
