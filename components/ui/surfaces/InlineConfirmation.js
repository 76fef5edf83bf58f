import { useEffect, useRef } from 'react';
import useFocusRestoration from '../../../hooks/accessibility/useFocusRestoration';
import { moveFocus } from '../../../services/moveFocus';
import Button from '../buttons/Button';
import ButtonRow from '../buttons/ButtonRow';
import Typography from '../text/Typography';

/**
 * Confirms a destructive action inside a Sheet or Dialog. Use it instead of a second modal:
 * react-native-web leaves the covered one with aria-modal and no role.
 */
export default function InlineConfirmation({
  question = 'Discard what you typed?',
  confirmLabel = 'Discard',
  cancelLabel = 'Keep editing',
  onConfirm,
  onCancel,
}) {
  const cancelButtonRef = useRef(null);
  useFocusRestoration();
  useEffect(() => moveFocus(cancelButtonRef.current), []);
  return (
    <>
      <Typography role="alert" variant="label">
        {question}
      </Typography>
      <ButtonRow>
        <Button
          ref={cancelButtonRef}
          variant="outline"
          label={cancelLabel}
          accessibilityHint={question}
          onPress={onCancel}
        />
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      </ButtonRow>
    </>
  );
}
