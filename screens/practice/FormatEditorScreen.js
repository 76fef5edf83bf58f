import { useState } from 'react';
import { Page, ScrollContent } from '../../components/layout';
import FormatForm from '../../components/practice/formats/FormatForm';
import { EmptyState, Skeleton } from '../../components/ui';
import { BLANK_FORMAT } from '../../domain/timer/formats/formatList.js';
import useFormats from '../../hooks/practice/useFormats';

export default function FormatEditorScreen({ navigation, route }) {
  const { formats, isLoaded } = useFormats();
  const storedFormat = [BLANK_FORMAT, ...formats].find(({ id }) => id === route.params.formatId);
  // Retained, so that the form stays mounted while the screen closes after a deletion.
  const [format, setFormat] = useState(null);
  if (isLoaded && storedFormat && storedFormat.id !== format?.id) setFormat(storedFormat);

  if (format) return <FormatForm key={format.id} format={format} />;
  return (
    <Page title="Edit format">
      <ScrollContent>
        {isLoaded ? (
          <EmptyState
            icon="help-circle-outline"
            title="Format not found"
            message="A format of your own is kept only on the device that saved it."
            action={{
              label: 'See all formats',
              onPress: () => navigation.replace('PracticeFormats'),
            }}
          />
        ) : (
          <Skeleton />
        )}
      </ScrollContent>
    </Page>
  );
}
