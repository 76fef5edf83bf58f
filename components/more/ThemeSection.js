import { THEME_PREFERENCES, useTheme } from '../../context/ThemeContext';
import { Section } from '../layout';
import { SegmentedControl } from '../ui';

const THEME_OPTIONS = THEME_PREFERENCES.map((value) => ({ value, label: value }));

export default function ThemeSection() {
  const { preference, setPreference } = useTheme();
  return (
    <Section title="Theme">
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={preference}
        onChange={setPreference}
      />
    </Section>
  );
}
