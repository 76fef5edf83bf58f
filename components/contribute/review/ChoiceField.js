import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { WrapRow } from '../../layout';
import { Chip, Typography } from '../../ui';

/** Radio chips for `options` of { label, value }, bound to the field `name` of a form's `control`. */
export default function ChoiceField({ control, name, label, options, hint }) {
  const { field, fieldState } = useController({ control, name });
  const errorMessage = fieldState.error?.message;
  return (
    <View style={styles.field}>
      <Typography aria-hidden variant="chip" color="secondary">
        {label}
      </Typography>
      <WrapRow role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </WrapRow>
      {errorMessage && (
        <Typography role="alert" variant="caption" color="danger">
          {errorMessage}
        </Typography>
      )}
      {hint && (
        <Typography variant="caption" color="faint">
          {hint}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
