import { MAX_GENERATED_MOTIONS } from '../../../domain/ai/options.js';
import { formatCount } from '../../../domain/display.js';
import { motionRequestSchema } from '../../../domain/schemas/ai.js';
import { ActionBar, ActionBarButton } from '../../layout';
import { ButtonRow, Stepper } from '../../ui';

/** `onChange` receives the fields of `request` that changed. */
export default function GenerateBar({
  request,
  isFormVisible,
  isLoading,
  onChange,
  onShowForm,
  onGenerate,
}) {
  return (
    <ActionBar>
      <ButtonRow>
        {isFormVisible ? (
          <Stepper
            label="number of motions"
            value={request.count}
            min={1}
            max={MAX_GENERATED_MOTIONS}
            formatValue={(count) => formatCount(count, 'motion')}
            onChange={(count) => onChange({ count })}
          />
        ) : (
          <ActionBarButton
            variant="outline"
            label="Options"
            disabled={isLoading}
            onPress={onShowForm}
          />
        )}
        <ActionBarButton
          label="Generate"
          disabled={!motionRequestSchema.safeParse(request).success}
          isLoading={isLoading}
          onPress={onGenerate}
        />
      </ButtonRow>
    </ActionBar>
  );
}
