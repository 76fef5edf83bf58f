import { useController } from 'react-hook-form';
import { ChoiceField, FormField, RowGroup, SwitchRow } from '../../ui';
import DurationField from './DurationField';

const BELL_FIELD_NAMES = ['protectedStart', 'protectedEnd', 'warningSeconds'];
// An error on a bell field can be fixed in another field, which must then revalidate it.
const BELL_DEPENDENCY_RULES = { deps: BELL_FIELD_NAMES };

/** The fields of a slot `form`. `children` are placed after its times. */
export default function SlotFields({ form, sides, children }) {
  const { control } = form;
  const sideOptions = sides.map((side) => ({ value: side, label: side }));
  const { field: poisField } = useController({ control, name: 'allowsPois' });

  function setAllowsPois(allowsPois) {
    // A field that is about to be hidden must not keep an invalid value, which would block Done.
    BELL_FIELD_NAMES.forEach((name) => form.resetField(name));
    poisField.onChange(allowsPois);
  }
  return (
    <>
      <FormField control={control} name="name" label="Speech name" autoCapitalize="words" />
      <DurationField
        control={control}
        name="seconds"
        rules={BELL_DEPENDENCY_RULES}
        label="Length"
      />
      <RowGroup>
        <SwitchRow
          icon="hand-right-outline"
          label="Points of information"
          isOn={poisField.value}
          onChange={setAllowsPois}
        />
      </RowGroup>
      {poisField.value ? (
        <>
          <DurationField
            control={control}
            name="protectedStart"
            rules={BELL_DEPENDENCY_RULES}
            label="Protected at the start"
          />
          <DurationField control={control} name="protectedEnd" label="Protected at the end" />
        </>
      ) : (
        <DurationField
          control={control}
          name="warningSeconds"
          label="Warning bell before the end"
          hint="Use 0:00 for no warning."
        />
      )}
      {children}
      <ChoiceField control={control} name="side" label="Side" options={sideOptions} />
    </>
  );
}
