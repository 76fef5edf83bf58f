import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldLayout, InputBox, Typography } from '../../ui';

const UNIT_LABELS = { minutes: 'min', seconds: 'sec' };

function parseDigits(text) {
  return /^\d*$/.test(text) ? Number(text) : NaN;
}

/** Minutes and seconds inputs for the form field `name`, whose value is a number of seconds. */
export default function DurationField({ control, name, rules, label, hint }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules });
  const [texts, setTexts] = useState({
    minutes: String(Math.floor((value || 0) / 60)),
    seconds: String((value || 0) % 60).padStart(2, '0'),
  });
  const error = fieldState.error?.message;

  function changeText(unit, text) {
    const nextTexts = { ...texts, [unit]: text };
    setTexts(nextTexts);
    onChange(parseDigits(nextTexts.minutes) * 60 + parseDigits(nextTexts.seconds));
  }
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <View style={styles.inputs}>
        {Object.entries(UNIT_LABELS).map(([unit, unitLabel]) => (
          <View key={unit} style={styles.input}>
            <InputBox
              ref={unit === 'minutes' ? ref : undefined}
              selectTextOnFocus
              aria-label={`${label}, ${unit}`}
              inputMode="numeric"
              maxLength={4}
              hasError={Boolean(error)}
              value={texts[unit]}
              onChangeText={(text) => changeText(unit, text)}
              trailing={
                <Typography aria-hidden variant="chip" color="faint" style={styles.unit}>
                  {unitLabel}
                </Typography>
              }
            />
          </View>
        ))}
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', gap: 10 },
  input: { flex: 1 },
  unit: { paddingRight: 10 },
});
