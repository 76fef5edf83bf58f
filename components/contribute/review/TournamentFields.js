import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../domain/display.js';
import { FORMAT_LABELS, FORMATS, LEVELS, REGIONS } from '../../../domain/facets.js';
import { CARD_GAP } from '../../../styles/metrics';
import { Section } from '../../layout';
import { Banner, ChoiceField, FormField } from '../../ui';

const createOption = (value) => ({ value, label: value ?? 'Not known' });

const FORMAT_OPTIONS = FORMATS.map((value) => ({ value, label: FORMAT_LABELS[value] }));
const LEVEL_OPTIONS = [...LEVELS, null].map(createOption);
const REGION_OPTIONS = [...REGIONS, null].map(createOption);

function describeInstitutions({ institutions, institutionCount }) {
  if (institutionCount === 0) return null;
  const otherCount = institutionCount - institutions.length;
  return `Speakers come from ${institutions.join(', ')}${otherCount > 0 ? ` and ${otherCount} more` : ''}.`;
}

function getSpeakerNotice(level, speakerCount) {
  if (level === 'School') {
    return {
      icon: 'shield-checkmark-outline',
      message: 'School pupils are never stored. Only the judges go into the Tracker.',
    };
  }
  if (level === null) {
    return {
      tone: 'gold',
      icon: 'eye-off-outline',
      message: 'Speakers stay out of the Tracker unless you choose a level other than School.',
    };
  }
  return {
    tone: 'teal',
    icon: 'people-outline',
    message: `${formatCount(speakerCount, 'speaker')} will go into the Tracker.`,
  };
}

export default function TournamentFields({ control, review }) {
  const level = useWatch({ control, name: 'level' });
  return (
    <Section title="Tournament">
      <View style={styles.fields}>
        <FormField control={control} name="name" label="Name" autoCapitalize="words" />
        <FormField
          control={control}
          name="year"
          label="Year"
          inputMode="numeric"
          maxLength={4}
          hint={!review.details.year && 'The tab does not say when it was held.'}
        />
        <ChoiceField control={control} name="format" label="Format" options={FORMAT_OPTIONS} />
        <ChoiceField
          control={control}
          name="level"
          label="Level"
          options={LEVEL_OPTIONS}
          hint={describeInstitutions(review)}
        />
        {review.speakerCount > 0 && <Banner {...getSpeakerNotice(level, review.speakerCount)} />}
        <ChoiceField control={control} name="region" label="Region" options={REGION_OPTIONS} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ fields: { gap: CARD_GAP } });
