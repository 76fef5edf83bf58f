import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '../../../domain/display.js';
import { describeFormat } from '../../../domain/timer/durations.js';
import { getFormatGroup } from '../../../domain/timer/formats/formatList.js';
import useFormats from '../../../hooks/practice/useFormats';
import useGoBack from '../../../hooks/navigation/useGoBack';
import { Section } from '../../layout';
import { IconButton, RowGroup } from '../../ui';
import RadioRow from '../RadioRow';
import RowWithActions from './RowWithActions';

/** Adds a zero-width space after each slash, where Chromium would otherwise not wrap a line. */
function addLineBreakOpportunities(text) {
  return text.replaceAll('/', '/\u200b');
}

/** The formats of one `group`. Choosing one returns to Setup. */
export default function FormatGroup({ title, group }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { formats, selectedFormat, editedFormatIds, selectFormat } = useFormats();
  const groupFormats = formats.filter(({ id }) => getFormatGroup(id) === group);
  if (groupFormats.length === 0) return null;

  function chooseFormat(formatId) {
    selectFormat(formatId);
    goBack();
  }
  return (
    <Section title={title}>
      <RowGroup>
        {groupFormats.map((format) => (
          <RowWithActions
            key={format.id}
            row={
              <RadioRow
                label={addLineBreakOpportunities(format.name)}
                description={joinDetails([
                  describeFormat(format),
                  editedFormatIds.includes(format.id) && 'edited',
                ])}
                isSelected={format === selectedFormat}
                onPress={() => chooseFormat(format.id)}
              />
            }
          >
            <IconButton
              icon="create-outline"
              label={`Edit ${format.name}`}
              color="accentText"
              size={22}
              onPress={() => navigation.navigate('FormatEditor', { formatId: format.id })}
            />
          </RowWithActions>
        ))}
      </RowGroup>
    </Section>
  );
}
