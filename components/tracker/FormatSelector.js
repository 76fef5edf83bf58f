import { FORMAT_LABELS } from '../../domain/facets.js';
import { SegmentedControl } from '../ui';

export default function FormatSelector({ formats, value, onChange }) {
  if (formats.length < 2) return null;
  const options = formats.map((format) => ({ value: format, label: FORMAT_LABELS[format] }));
  return <SegmentedControl label="Format" options={options} value={value} onChange={onChange} />;
}
