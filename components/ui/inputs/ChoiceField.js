import { useController } from 'react-hook-form';
import FieldLayout from './FieldLayout';
import RadioChips from './RadioChips';

/** Labelled RadioChips bound to the field `name` of a react-hook-form `control`. */
export default function ChoiceField({ control, name, label, options, hint }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldLayout label={label} hint={hint} error={fieldState.error?.message}>
      <RadioChips label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldLayout>
  );
}
