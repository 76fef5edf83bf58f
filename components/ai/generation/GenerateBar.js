import { StyleSheet } from 'react-native';
import { MAX_GENERATED_MOTIONS } from '../../../domain/ai/options.js';
import { formatCount } from '../../../domain/display.js';
import { motionRequestSchema } from '../../../domain/schemas/ai.js';
import useAiQuota from '../../../hooks/ai/useAiQuota';
import { ActionBar } from '../../layout';
import { Button, ButtonRow, RetryBanner, Stepper, Typography } from '../../ui';
import QuotaStatus from '../QuotaStatus';

function GenerationStatus({ validationMessage }) {
  const { error, refetch } = useAiQuota();
  if (error?.isOffline)
    return <RetryBanner error={error} message="You're offline" onRetry={refetch} />;
  if (!validationMessage) return <QuotaStatus />;
  return (
    <Typography variant="caption" color="faint" align="center">
      {validationMessage}
    </Typography>
  );
}

/** Stays under the scrolling form. `onChange` receives the fields of `request` that changed. */
export default function GenerateBar({ request, isLoading, onChange, onGenerate }) {
  const validationMessage = motionRequestSchema.safeParse(request).error?.issues[0].message;
  return (
    <ActionBar>
      <ButtonRow>
        <Stepper
          label="number of motions"
          value={request.count}
          min={1}
          max={MAX_GENERATED_MOTIONS}
          formatValue={(count) => formatCount(count, 'motion')}
          onChange={(count) => onChange({ count })}
        />
        <Button
          isCompact
          label="Generate"
          disabled={Boolean(validationMessage)}
          isLoading={isLoading}
          onPress={onGenerate}
          style={styles.button}
        />
      </ButtonRow>
      <GenerationStatus validationMessage={validationMessage} />
    </ActionBar>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
