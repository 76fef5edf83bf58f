import WrapRow from '../../layout/WrapRow';
import Chip from '../buttons/Chip';

/** One choice among `options`, each { value, label, detail }, too many for a SegmentedControl. */
export default function RadioChips({ label, options, value, onChange, children }) {
  return (
    <WrapRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          detail={option.detail}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </WrapRow>
  );
}
