import { useState } from 'react';
import { FORMAT_LABELS } from '../../../domain/facets.js';
import { compareSummaries, pairSharedFormats } from '../../../domain/tracker/comparison.js';
import { Section } from '../../layout';
import { Banner, RowGroup } from '../../ui';
import FormatSelector from '../FormatSelector';
import ComparisonRow from './ComparisonRow';

export default function MetricTable({ stats, otherStats, names }) {
  const [selectedFormat, setSelectedFormat] = useState(null);
  const pairs = pairSharedFormats(stats, otherStats);
  if (pairs.length === 0) {
    return (
      <Banner message="These two have no format in common, and scores from different formats can't be compared." />
    );
  }

  const summaries = pairs.find(([{ format }]) => format === selectedFormat) ?? pairs[0];
  const [{ format }] = summaries;
  return (
    <>
      <FormatSelector
        formats={pairs.map(([summary]) => summary.format)}
        value={format}
        onChange={setSelectedFormat}
      />
      <Section title={`${FORMAT_LABELS[format]} record`}>
        <RowGroup>
          {compareSummaries(summaries).map((row, index) => (
            <ComparisonRow
              key={row.label}
              names={names}
              variant={index === 0 ? 'display' : 'heading'}
              {...row}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
