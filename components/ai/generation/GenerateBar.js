import { View } from 'react-native';
import { motionRequestSchema } from '../../../domain/schemas/ai.js';
import createThemedStyles from '../../../styles/createThemedStyles';
import { CONTENT_COLUMN } from '../../../styles/metrics';
import { Button, Typography } from '../../ui';
import QuotaStatus from '../QuotaStatus';

/** Generate, with what the form still lacks beneath it, or else the requests left. */
export default function GenerateBar({ request, isLoading, onPress }) {
  const styles = useStyles();
  const validationMessage = motionRequestSchema.safeParse(request).error?.issues[0].message;
  return (
    <View style={styles.bar}>
      <Button
        icon="sparkles"
        label="Generate"
        disabled={Boolean(validationMessage)}
        isLoading={isLoading}
        onPress={onPress}
      />
      {validationMessage ? (
        <Typography variant="caption" color="faint" align="center">
          {validationMessage}
        </Typography>
      ) : (
        <QuotaStatus />
      )}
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
}));
