import FieldLayout from './FieldLayout';
import InputBox from './InputBox';

export default function TextField({ label, hint, error, ...props }) {
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <InputBox aria-label={label} hasError={Boolean(error)} {...props} />
    </FieldLayout>
  );
}
