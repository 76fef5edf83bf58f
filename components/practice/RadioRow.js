import { Row } from '../ui';

export default function RadioRow({ isSelected, ...props }) {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      icon={isSelected ? 'radio-button-on' : 'radio-button-off'}
      iconColor={isSelected ? 'accentText' : 'faint'}
      trailing={false}
      {...props}
    />
  );
}
