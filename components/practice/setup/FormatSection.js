import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../../domain/display.js';
import { MAX_PREP_SECONDS } from '../../../domain/schemas/practice.js';
import { describeSlotLengths, formatDuration } from '../../../domain/timer/durations.js';
import { getFormatGroup } from '../../../domain/timer/formats/formatList.js';
import useFormats from '../../../hooks/practice/useFormats';
import { Section } from '../../layout';
import { Button, Chip, RadioChips, Row, RowGroup, Stepper, SwitchRow } from '../../ui';

function SideRow({ side, drawSide, clearSide }) {
  const buttonProps = side
    ? { label: 'Clear', 'aria-label': 'Clear side', onPress: clearSide }
    : { label: 'Draw', 'aria-label': 'Draw a side', onPress: drawSide };
  return (
    <Row
      icon="dice-outline"
      label={side ?? 'Your side'}
      description={side ? 'Your side' : 'Leave it to chance'}
      trailing={<Button isCompact variant="plain" {...buttonProps} />}
    />
  );
}

/** `options` is the result of useRoundOptions. */
export default function FormatSection({ options }) {
  const navigation = useNavigation();
  const { formats, selectedFormat, selectFormat } = useFormats();
  const shownFormats = formats.filter(
    (format) => format === selectedFormat || getFormatGroup(format.id) === 'default',
  );
  const hasPrep = options.prepSeconds > 0;
  return (
    <Section title="Format">
      <RadioChips
        label="Timer format"
        options={shownFormats.map(({ id, name }) => ({ value: id, label: name }))}
        value={selectedFormat.id}
        onChange={selectFormat}
      >
        <Chip
          label="More formats"
          trailingIcon="chevron-forward"
          onPress={() => navigation.navigate('PracticeFormats')}
        />
      </RadioChips>
      <RowGroup>
        <Row
          icon="list-outline"
          label={formatCount(selectedFormat.slots.length, 'speech', 'speeches')}
          description={describeSlotLengths(selectedFormat.slots)}
          value="Edit"
          onPress={() => navigation.navigate('FormatEditor', { formatId: selectedFormat.id })}
        />
        <SwitchRow
          icon="hourglass-outline"
          label="Prep time"
          isOn={hasPrep}
          onChange={options.setHasPrep}
        />
        {hasPrep && (
          <Row
            label="Prep length"
            labelColor="secondary"
            trailing={
              <Stepper
                label="prep length"
                value={options.prepSeconds}
                min={60}
                max={MAX_PREP_SECONDS}
                step={60}
                formatValue={formatDuration}
                onChange={options.setPrepSeconds}
              />
            }
          />
        )}
        <SideRow {...options} />
      </RowGroup>
    </Section>
  );
}
