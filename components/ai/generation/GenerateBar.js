import { View } from 'react-native';
import { MAX_GENERATED_MOTIONS } from '../../../domain/ai/options.js';
import { formatCount } from '../../../domain/display.js';
import { motionRequestSchema } from '../../../domain/schemas/ai.js';
import useAiQuota from '../../../hooks/ai/useAiQuota';
import createThemedStyles from '../../../styles/createThemedStyles';
import { CONTENT_COLUMN } from '../../../styles/metrics';
import { Banner, Button, ButtonRow, Stepper, Typography } from '../../ui';
import QuotaStatus from '../QuotaStatus';

function GenerationStatus({ validationMessage }) {
  const { error, refetch } = useAiQuota();
  if (error?.isOffline) {
    const action = { label: 'Retry', onPress: () => refetch() };
    return (
      <Banner tone="gold" icon="cloud-offline-outline" message="You're offline" action={action} />
    );
  }
  if (!validationMessage) return <QuotaStatus />;
  return (
    <Typography variant="caption" color="faint" align="center">
      {validationMessage}
    </Typography>
  );
}

/** Stays under the scrolling form. `onChange` receives the fields of `request` that changed. */
export default function GenerateBar({ request, isLoading, onChange, onGenerate }) {
  const styles = useStyles();
  const validationMessage = motionRequestSchema.safeParse(request).error?.issues[0].message;
  return (
    <View style={styles.bar}>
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
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    ...CONTENT_COLUMN,
    gap: 8,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  button: { flexGrow: 1 },
}));
