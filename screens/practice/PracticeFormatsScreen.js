import { Columns, Page, ScrollContent } from '../../components/layout';
import DestructiveButton from '../../components/practice/DestructiveButton';
import FormatGroup from '../../components/practice/formats/FormatGroup';
import { Button } from '../../components/ui';
import { BLANK_FORMAT } from '../../domain/timer/formats/formatList.js';
import useFormats from '../../hooks/practice/useFormats';

const RESTORE_DIALOG = {
  title: 'Restore the defaults?',
  message: 'Edits to built-in formats will be lost. Your own formats stay.',
  confirmLabel: 'Restore',
};

export default function PracticeFormatsScreen({ navigation }) {
  const { editedFormatIds, restoreDefaults } = useFormats();
  const createFormat = () => navigation.navigate('FormatEditor', { formatId: BLANK_FORMAT.id });
  return (
    <Page title="Formats" footer={<Button icon="add" label="New format" onPress={createFormat} />}>
      <ScrollContent isWide>
        <Columns
          start={
            <>
              <FormatGroup title="Your formats" group="custom" />
              <FormatGroup title="Standard" group="default" />
            </>
          }
          end={
            <>
              <FormatGroup title="Presets" group="preset" />
              {editedFormatIds.length > 0 && (
                <DestructiveButton
                  icon="refresh"
                  label="Restore defaults"
                  dialog={RESTORE_DIALOG}
                  onConfirm={restoreDefaults}
                />
              )}
            </>
          }
        />
      </ScrollContent>
    </Page>
  );
}
