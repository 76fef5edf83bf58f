import { GENERATION_FORMATS } from '../../../domain/ai/options.js';
import { FORMAT_LABELS, LEVELS, TOPICS } from '../../../domain/facets.js';
import { toggleValue } from '../../../domain/motionFilters.js';
import useAiQuota from '../../../hooks/ai/useAiQuota';
import { Section, WrapRow } from '../../layout';
import { Chip, RadioChips, RetryBanner } from '../../ui';
import QuotaStatus from '../QuotaStatus';

const FORMAT_OPTIONS = GENERATION_FORMATS.map((value) => ({ value, label: FORMAT_LABELS[value] }));
const LEVEL_OPTIONS = LEVELS.map((value) => ({ value, label: value }));

/** `onChange` receives the fields of `request` that changed. */
export default function GenerationForm({ request, onChange }) {
  const { error, refetch } = useAiQuota();
  return (
    <>
      {error?.isOffline ? (
        <RetryBanner error={error} message="You're offline" onRetry={refetch} />
      ) : (
        <QuotaStatus />
      )}
      <Section title="Choose one or more topic areas">
        <WrapRow role="group" aria-label="Topic areas">
          {TOPICS.map((topic) => (
            <Chip
              key={topic}
              role="checkbox"
              label={topic}
              isSelected={request.topicAreas.includes(topic)}
              onPress={() => onChange({ topicAreas: toggleValue(request.topicAreas, topic) })}
            />
          ))}
        </WrapRow>
      </Section>
      <Section title="Format">
        <RadioChips
          label="Format"
          options={FORMAT_OPTIONS}
          value={request.format}
          onChange={(format) => onChange({ format })}
        />
      </Section>
      <Section title="Level">
        <RadioChips
          label="Level"
          options={LEVEL_OPTIONS}
          value={request.level}
          onChange={(level) => onChange({ level })}
        />
      </Section>
    </>
  );
}
